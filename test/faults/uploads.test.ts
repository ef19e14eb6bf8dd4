import * as fc from 'fast-check';

import { isFinishing, isUnderWay } from '../../src/model/upload';
import { forAny } from './support/check';
import { contentOf, retryFailed, uploadPhoto } from './support/photos';
import { openShop } from './support/shop';
import { action, perform, stepsOf } from './support/steps';

const uploading = fc.record({
  player: fc.record({ hasPostupload: fc.boolean(), maxUploadBytes: fc.constantFrom(1_000, 25) }),
  steps: stepsOf(
    [
      // The player already has a menu.jpg. Few names and sizes make files easy to confuse.
      action('upload', ['offer', 'menu', 'Menu'], [20, 30], [false, true]),
      action('retryFailed'),
      action('discard', [0, 1]),
      action('restartApp'),
    ],
    ['upload', 'getExactSize', 'listAssets', 'processUpload', 'getStatus'],
  ),
});

/** No two photos have the same content. `photos` gets each one's, under the id of its job. */
function actionsIn(shop, photos = new Map()) {
  let photosTaken = 0;
  return {
    async upload(name, sizeBytes, playAfter) {
      photosTaken += 1;
      const content = `photo ${photosTaken}`;
      const jobId = await uploadPhoto(shop, name, content.padEnd(sizeBytes), playAfter);
      photos.set(jobId, content);
    },
    retryFailed: () => retryFailed(shop),
    discard(place) {
      const { state, discard } = shop.app.uploads;
      const job = state.all[place];
      if (job && !isFinishing(job)) discard(job.id);
    },
    restartApp: shop.restartApp,
  };
}

/** Every upload that the player has stored. */
function recordWrites(disk) {
  const writes = [];
  const store = disk.store.bind(disk);
  disk.store = (sentName, bytes) => {
    const namesBefore = [...disk.files.keys()];
    const name = store(sentName, bytes);
    writes.push({ name, content: contentOf(bytes), overwrote: namesBefore.includes(name) });
    return name;
  };
  return writes;
}

test('no upload overwrites a file', () =>
  forAny(uploading, async ({ player, steps }) => {
    const shop = await openShop(player);
    const writes = recordWrites(shop.player.disk);

    await perform(shop, actionsIn(shop), steps);

    expect(writes.filter((write) => write.overwrote)).toEqual([]);
  }));

test('no upload doubles a file', () =>
  forAny(uploading, async ({ player, steps }) => {
    const shop = await openShop(player);
    const writes = recordWrites(shop.player.disk);

    await perform(shop, actionsIn(shop), steps);
    retryFailed(shop);
    await shop.settle();

    const contents = writes.map((write) => write.content);
    expect(contents).toEqual([...new Set(contents)]);
  }));

test('a job that is done has its own file on the player', () =>
  forAny(uploading, async ({ player, steps }) => {
    const shop = await openShop(player);
    const photos = new Map();

    await perform(shop, actionsIn(shop, photos), steps);
    retryFailed(shop);
    await shop.settle();

    const done = shop.app.uploads.state.all.filter((job) => job.state === 'done');
    expect(done.map((job) => contentOf(shop.player.disk.file(job.sentAs).bytes))).toEqual(
      done.map((job) => photos.get(job.id)),
    );
  }));

test('no job stays uploading', () =>
  forAny(uploading, async ({ player, steps }) => {
    const shop = await openShop(player);

    await perform(shop, actionsIn(shop), steps);

    expect(shop.app.uploads.state.all.filter(isUnderWay)).toEqual([]);
  }));
