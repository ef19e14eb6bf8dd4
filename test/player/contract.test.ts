import fs from 'node:fs';
import path from 'node:path';

import { createFakeClient } from '../../dev/fake/fake-client';
import { createHttpClient } from '../../src/player/http/http-client';
import { createDisk } from '../support/disk';
import { createLink } from '../support/network';
import { bytes, serve, stockedPlayer } from '../support/players';

const readFile = (uri) => ({ name: path.basename(uri), bytes: fs.readFileSync(uri) });

const CLIENTS = {
  fake: async (player, login) => createFakeClient(player, login, readFile),
  HTTP: async (player, login) =>
    createHttpClient(createLink(), { ...login, port: (await serve(player)).port }),
};

describe.each(Object.entries(CLIENTS))('the %s client', (_name, connect) => {
  let player, client;

  beforeEach(async () => {
    player = stockedPlayer({ blackAfterStopMs: 0 });
    client = await connect(player, { host: '127.0.0.1', username: 'pi', password: 'pi' });
  });

  async function upload(fileName, sizeBytes) {
    const storage = createDisk();
    const uri = await storage.files.copyForJob('job', storage.write(bytes(sizeBytes)), fileName);
    return client.upload({
      uri,
      mime: 'image/jpeg',
      onProgress() {},
      signal: new AbortController().signal,
    });
  }

  async function playlistNamed(name) {
    return (await client.listPlaylists()).find((playlist) => playlist.name === name);
  }

  test('reads the status', async () => {
    expect(await client.getStatus()).toMatchObject({
      mode: 'signage',
      currentAsset: 'welcome.jpg',
      currentPlaylist: 'Everyday',
      scheduledPlaylists: ['Everyday'],
      serial: 'serial-1',
      freeBytes: 18 * 1024 ** 3,
    });
  });

  test('is refused with a wrong password', async () => {
    player.password = 'other';

    await expect(client.getStatus()).rejects.toMatchObject({ kind: 'wrong-credentials' });
  });

  test.each([false, true])(
    'reads the settings without the passphrase (Wi-Fi as text: %s)',
    async (isText) => {
      player.quirks.reportsWifiAsText = isText;

      expect(await client.getSettings()).toEqual({
        version: '2.x',
        volume: 50,
        wifi: { ssid: 'Shop', currentIp: '127.0.0.1', signal: null },
      });
    },
  );

  test.each([
    [true, 80],
    [false, 50],
  ])('sets the volume (reaches the current video: %s)', async (reaches, audible) => {
    player.quirks.volumeReachesCurrentVideo = reaches;
    await client.playFile('promo.mp4', null);

    await client.setVolume(80);

    expect([player.tv.volume, player.tv.audibleVolume()]).toEqual([80, audible]);
  });

  test('scans for networks', async () => {
    expect(await client.scanWifi()).toEqual(['Shop', 'Back office', 'Guests']);
  });

  test('changes the network', async () => {
    const config = { ssid: 'Guests', security: 'wpa', passphrase: '12345678' };

    await client.setWifi(config);

    expect(player.wifi).toEqual(config);
  });

  test('lists assets', async () => {
    expect(await client.listAssets()).toContainEqual({
      fileName: 'promo.mp4',
      type: 'video',
      sizeBytes: 300_000,
      modifiedAt: '2024-03-02T12:00:00.000Z',
      durationSec: 30,
      thumbnailUrl: null,
    });
  });

  test('reads one asset', async () => {
    expect(await client.getAsset('menu.jpg')).toMatchObject({ type: 'image', sizeBytes: 35_000 });
  });

  test.each(['getAsset', 'deleteAsset', 'playPlaylist', 'deletePlaylist'])(
    '%s fails for what is not there',
    async (call) => {
      await expect(client[call]('nothing')).rejects.toMatchObject({ kind: 'missing' });
    },
  );

  test('deletes an asset', async () => {
    await client.deleteAsset('menu.jpg');

    expect(await client.getExactSize('menu.jpg')).toBeNull();
  });

  test('answers an upload with the name as stored', async () => {
    expect(await upload('fish (1).jpg', 10)).toBe('fish 1.jpg');
  });

  test('overwrites a file of the same name', async () => {
    await upload('menu.jpg', 1234);

    expect(await client.getExactSize('menu.jpg')).toBe(1234);
  });

  test('has an upload processed', async () => {
    const fileName = await upload('new.jpg', 10);

    await client.processUpload({ fileName, sizeBytes: 10, mime: 'image/jpeg' });

    expect(player.disk.file('new.jpg').isIndexed).toBe(true);
  });

  test('adds a link', async () => {
    await client.addLink('menu.v2.weblink', 'https://example.com/');

    expect(player.disk.listedNames()).toContain('menu.v2.weblink');
  });

  test('pauses a file', async () => {
    await client.playFile('promo.mp4', null);

    await client.toggleFilePause('promo.mp4');

    expect(player.tv.isPaused()).toBe(true);
  });

  test('stops a file', async () => {
    await client.playFile('menu.jpg', null);

    await client.stopFile('menu.jpg');

    expect(player.tv.showing()).toBe('schedule');
  });

  test('reports Manual for a playlist outside the schedule', async () => {
    await client.playPlaylist('Lunch');

    expect(await client.getStatus()).toMatchObject({ mode: 'manual', currentPlaylist: 'Lunch' });
  });

  test.each([
    [1, 'schedule'],
    [2, 'black'],
  ])('after a play, %i playlist stop(s) leave the TV on: %s', async (stops, showing) => {
    await client.playPlaylist('Lunch');

    for (let sent = 0; sent < stops; sent += 1) await client.stopPlaylist('Lunch');

    expect(player.tv.showing()).toBe(showing);
  });

  test('toggles a playlist’s pause', async () => {
    expect([await client.togglePlaylistPause(), await client.togglePlaylistPause()]).toEqual([
      true,
      false,
    ]);
  });

  test.each([
    ['next', 'sale.png'],
    ['previous', 'welcome.jpg'],
  ])('skips to the %s item', async (direction, fileName) => {
    player.disk.addPlaylist('Three', [
      ['menu.jpg', 10],
      ['sale.png', 10],
      ['welcome.jpg', 10],
    ]);
    await client.playPlaylist('Three');

    await client.skip(direction);

    expect(player.tv.fileOnScreen()).toBe(fileName);
  });

  test('saves the items of a new playlist', async () => {
    const item = { fileName: 'menu.jpg', durationSec: 12, order: 0 };

    await client.savePlaylistItems(await client.createPlaylist('Lobby'), [
      { ...item, original: null },
    ]);

    expect(await playlistNamed('Lobby')).toMatchObject({ items: [item], totalSec: 12 });
  });

  test('empties a playlist by creating its name again', async () => {
    await client.createPlaylist('Lunch');

    expect((await playlistNamed('Lunch')).items).toEqual([]);
  });

  test('deletes a playlist', async () => {
    await client.deletePlaylist('Lunch');

    expect(await playlistNamed('Lunch')).toBeUndefined();
  });
});
