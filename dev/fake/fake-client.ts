import { z } from 'zod';

import { type Asset, assetNamed } from '../../src/model/asset';
import { type Login } from '../../src/model/player';
import { type PlaylistItem, playlistOf } from '../../src/model/playlist';
import { isOutsideSchedule } from '../../src/model/status';
import { type PlayerClient } from '../../src/player/player-client';
import { PlayerError } from '../../src/player/player-error';
import { type FakeRow } from './fake-disk';
import { type FakePlayer } from './fake-player';

type ReadFile = (uri: string) => { name: string; bytes: Uint8Array };

function toItem(row: FakeRow, order: number): PlaylistItem {
  return {
    fileName: String(row.filename),
    durationSec: Number(row.duration),
    order,
    original: JSON.stringify(row),
  };
}

function toRow({ fileName, durationSec, original }: PlaylistItem): FakeRow {
  return {
    ...z.looseObject({}).parse(JSON.parse(original ?? '{}')),
    filename: fileName,
    duration: durationSec,
  };
}

/** A `PlayerClient` that reaches a fake player directly, with no HTTP in between. */
export function createFakeClient(
  player: FakePlayer,
  login: Login,
  readFile: ReadFile,
): PlayerClient {
  const { disk, tv } = player;

  function call<Args extends unknown[], Result>(
    act: (...args: Args) => Result,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      const isSignedIn = login.username === player.username && login.password === player.password;
      if (!isSignedIn) throw new PlayerError('wrong-credentials');
      return act(...args);
    };
  }

  function assetOf(fileName: string): Asset {
    const { bytes, modifiedAt, durationSec } = disk.file(fileName);
    return { ...assetNamed(fileName), sizeBytes: bytes.length, modifiedAt, durationSec };
  }

  return {
    getStatus: call(() => {
      const { playlist, file } = tv.report();
      const isManual = tv.showing().startsWith('file') || isOutsideSchedule(playlist, tv.schedule);
      return {
        mode: isManual ? 'manual' : 'signage',
        currentAsset: file,
        currentPlaylist: playlist,
        paused: tv.isPaused(),
        volumeSupported: tv.volume !== null,
        version: player.version,
        scheduledPlaylists: tv.schedule,
        serial: player.serial,
        freeBytes: disk.freeBytes,
      };
    }),
    getSettings: call(() => ({
      version: player.version,
      volume: tv.volume,
      wifi: { ssid: player.wifi.ssid, currentIp: login.host, signal: null },
    })),
    setVolume: call((volume) => {
      tv.volume = volume;
    }),
    scanWifi: call(() => player.nearbyNetworks),
    setWifi: call((config) => {
      player.wifi = config;
    }),

    playFile: call((fileName, showForSec) => tv.playFile(fileName, showForSec)),
    toggleFilePause: call(() => tv.toggleFilePause()),
    stopFile: call(() => tv.stopFile()),
    playPlaylist: call((name) => tv.playPlaylist(name)),
    stopPlaylist: call(() => tv.stopPlaylist()),
    togglePlaylistPause: call(() => tv.togglePlaylistPause()),
    skip: call((direction) => tv.skip(direction === 'next' ? 1 : -1)),

    listAssets: call(() => disk.listedNames().map(assetOf)),
    getAsset: call(assetOf),
    getExactSize: call((fileName) => disk.files.get(fileName)?.bytes.length ?? null),
    upload: call(({ uri, onProgress }) => {
      const { name, bytes } = readFile(uri);
      onProgress(1);
      return disk.store(name, bytes);
    }),
    processUpload: call(({ fileName }) => disk.process(fileName)),
    deleteAsset: call((fileName) => disk.deleteFile(fileName)),
    addLink: call((fileName, url) => disk.addLink(fileName, url)),

    listPlaylists: call(() =>
      [...disk.playlists].map(([name, { rows }]) => playlistOf(name, rows.map(toItem))),
    ),
    createPlaylist: call((name) => disk.createPlaylist(name)),
    savePlaylistItems: call((name, items) => {
      disk.playlist(name).rows = items.map(toRow);
    }),
    deletePlaylist: call((name) => disk.deletePlaylist(name)),

    fileSource: (fileName) => ({ uri: `fake:${fileName}`, headers: {} }),
    thumbnailSource: (thumbnailUrl) => ({ uri: `fake:${thumbnailUrl}`, headers: {} }),
  };
}
