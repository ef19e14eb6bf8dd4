// Sequences that the properties reach too rarely for a quick run, as plain examples.
import { createPlaylistDraft } from '../../src/state/library/playlist-draft';
import { contentOf, retryFailed, uploadPhoto } from './support/photos';
import { openShop } from './support/shop';

async function play(shop, name) {
  shop.start(shop.remote.playback.playPlaylist(name));
  await shop.wait(30_000);
}

function startSavingNewPlaylist(shop, name, fileName) {
  const draft = createPlaylistDraft(shop.remote, { confirm: async () => true }, null);
  shop.start(draft.save(name, [{ fileName, durationSec: 10, order: 0, original: null }]));
}

test('the mode stays Manual when a lost play follows an unanswered play of the scheduled playlist', async () => {
  const shop = await openShop();
  await play(shop, 'Lunch');
  shop.spoil('playPlaylist', 'lost reply');
  await play(shop, 'Everyday');

  shop.spoil('playPlaylist', 'lost request');
  await play(shop, 'Lunch');

  expect(shop.remote.playback.state.onTv.mode).toBe('manual');
});

test('the mode stays Manual when only the middle one of three unanswered plays arrived', async () => {
  const shop = await openShop();
  for (const fault of ['lost request', 'lost reply', 'lost request'])
    shop.spoil('playPlaylist', fault);

  for (const name of ['Lunch', 'Everyday', 'Lunch'])
    shop.start(shop.remote.playback.playPlaylist(name));
  await shop.wait(60_000);

  expect(shop.remote.playback.state.onTv.mode).toBe('manual');
});

test('the mode stays Manual when a play from before an app restart shows late in status', async () => {
  const shop = await openShop({ playlistStartMs: 8_000 });
  await play(shop, 'Lunch');
  shop.spoil('playPlaylist', 'slow request');
  shop.start(shop.remote.playback.playPlaylist('Everyday'));
  await shop.wait(6_050);

  shop.restartApp();
  await shop.settle();

  expect(shop.remote.playback.state.onTv).toMatchObject({ mode: 'manual', playlist: 'Everyday' });
});

test('Back to Signage brings the schedule back on a player that takes 8 s to start a playlist', async () => {
  const shop = await openShop({ playlistStartMs: 8_000 });
  shop.player.tv.playPlaylist('Lunch');
  await shop.settle();

  shop.start(shop.remote.playback.backToSignage());
  await shop.settle();

  expect(shop.player.tv.showing()).toBe('schedule');
});

test('a name is created once when a second editor saves it while the first is still saving', async () => {
  const shop = await openShop();
  const create = jest.spyOn(shop.player.disk, 'createPlaylist');
  shop.spoil('createPlaylist', 'slow request');
  startSavingNewPlaylist(shop, 'Dinner', 'menu.jpg');
  await shop.wait(1_000);

  startSavingNewPlaylist(shop, 'Dinner', 'sale.png');
  await shop.settle();

  expect(create).toHaveBeenCalledTimes(1);
});

test('two failed photos of one name and size both arrive when retried together', async () => {
  const shop = await openShop();
  shop.spoil('listAssets', 'lost request');
  shop.spoil('upload', 'lost request');
  await uploadPhoto(shop, 'offer', 'photo 1');
  await uploadPhoto(shop, 'offer', 'photo 2');
  await shop.wait(30_000);

  retryFailed(shop);
  await shop.settle();

  const offers = [...shop.player.disk.files].filter(([name]) => name.startsWith('offer'));
  expect(offers.map(([, file]) => contentOf(file.bytes)).sort()).toEqual(['photo 1', 'photo 2']);
});
