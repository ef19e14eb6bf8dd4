import * as fc from 'fast-check';

import { assetNamed } from '../../src/model/asset';
import { afterStatus, NO_TAKEOVER } from '../../src/model/takeover';
import { nullOnPlayerError } from '../../src/state/async';
import { loadAssets, replaceAssets, saveAssetDetails } from '../../src/storage/assets';
import { prepareDatabase } from '../../src/storage/migrations';
import { loadPlayers, savePlayer } from '../../src/storage/players';
import { loadPlaylists, replacePlaylists } from '../../src/storage/playlists';
import { loadTakeover, saveTakeover } from '../../src/storage/takeovers';
import { restoreDatabase } from '../storage/support/saved-database';
import { almostRightReplyTo } from './support/any-reply';
import { clientAnswered, fileToSend, successWith } from './support/canned-client';
import { forAny } from './support/check';

let database;
let player;

beforeEach(async () => {
  database = await restoreDatabase('version-1.sql');
  prepareDatabase(database);
  [player] = loadPlayers(database);
});

/** Runs `assert` on whatever the client makes of a reply. Replies that it refuses do not count. */
function forAnyResultOf(call, args, assert) {
  return forAny(almostRightReplyTo(call), async (reply) => {
    const result = await nullOnPlayerError(clientAnswered(reply)[call](...args));
    fc.pre(result !== null);
    assert(result);
  });
}

test('any list of assets loads as it was saved', () =>
  forAnyResultOf('listAssets', [], (assets) => {
    replaceAssets(database, player.id, assets);

    expect(loadAssets(database, player.id)).toEqual(assets);
  }));

test('any details of an asset load as they were saved', () =>
  forAnyResultOf('getAsset', ['menu.jpg'], (asset) => {
    saveAssetDetails(database, player.id, asset);

    expect(loadAssets(database, player.id)).toContainEqual(asset);
  }));

test('any name that an upload was given loads as it was saved', () =>
  forAnyResultOf('upload', [fileToSend()], (fileName) => {
    replaceAssets(database, player.id, [assetNamed(fileName)]);

    expect(loadAssets(database, player.id)).toEqual([assetNamed(fileName)]);
  }));

test('any list of playlists loads as it was saved', () =>
  forAnyResultOf('listPlaylists', [], (playlists) => {
    replacePlaylists(database, player.id, playlists);

    expect(loadPlaylists(database, player.id)).toEqual(playlists);
  }));

test('any serial number loads as it was saved', () =>
  forAnyResultOf('getStatus', [], ({ serial }) => {
    savePlayer(database, { ...player, serial });

    expect(loadPlayers(database)[0].serial).toBe(serial);
  }));

test('the takeover that follows any status loads as it was saved', () =>
  forAnyResultOf('getStatus', [], (status) => {
    const takeover = afterStatus(NO_TAKEOVER, status, 0);

    saveTakeover(database, player.id, takeover);

    expect(loadTakeover(database, player.id)).toEqual(takeover);
  }));

describe('half of an emoji, which the database cannot hold', () => {
  const HALF_EMOJI = '\uD83C';

  test('leaves a playlist with it in its name out of the list', async () => {
    const client = clientAnswered(successWith([{ name: HALF_EMOJI }, { name: 'Lunch' }]));

    expect(await client.listPlaylists()).toMatchObject([{ name: 'Lunch' }]);
  });

  test('makes the name that an upload was given unreadable', async () => {
    const client = clientAnswered(successWith([{ name: HALF_EMOJI }]));

    await expect(client.upload(fileToSend())).rejects.toMatchObject({ kind: 'unreadable' });
  });

  test('is no serial number', async () => {
    const client = clientAnswered(successWith({ cpuSerialNumber: HALF_EMOJI }));

    expect(await client.getStatus()).toMatchObject({ serial: null });
  });
});
