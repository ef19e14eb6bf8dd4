import { z } from 'zod';

import { formatAddress } from '../../model/address';
import { stemOf } from '../../model/file-name';
import { MAX_ASSETS } from '../../model/limits';
import { type Login } from '../../model/player';
import { LINK_EXTENSION } from '../../model/web-link';
import { type PlayerClient } from '../player-client';
import { isPlayerError, PlayerError } from '../player-error';
import { type Transport } from '../transport';
import { checkHttpStatus, readReply } from './envelope';
import { exchange, type Method } from './exchange';
import { optionalNumber } from './fields';
import { fileDetailsReply, fileListReply, uploadReply } from './file-replies';
import { encodeName } from './names';
import { pauseReply, playlistListReply, playlistName, toRow } from './playlist-replies';
import { sendFile } from './send-file';
import { settingsReply, wifiScanReply } from './settings-replies';
import { statusReply } from './status-reply';

const REQUEST_TIMEOUT_MS = 8_000;

const anyData = z.unknown();

function basicAuthorization({ username, password }: Login): string {
  const bytes = new TextEncoder().encode(`${username}:${password}`);
  return `Basic ${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** Speaks piSignage's protocol. Add no path by guesswork: one near these is a factory reset. */
export function createHttpClient(transport: Transport, login: Login): PlayerClient {
  const origin = `http://${formatAddress(login)}`;
  const headers = { Authorization: basicAuthorization(login) };

  function send(method: Method, path: string, json?: object): ReturnType<typeof exchange> {
    const url = origin + path;
    return exchange(transport.fetch, { method, url, headers, json, timeoutMs: REQUEST_TIMEOUT_MS });
  }

  async function get<Data>(path: string, schema: z.ZodType<Data>): Promise<Data> {
    return readReply(await send('GET', path), schema);
  }

  async function post(path: string, json: object = {}): Promise<void> {
    readReply(await send('POST', path, json), anyData);
  }

  /** The reply to a change of settings may have no body. */
  async function postSetting(path: string, json: object): Promise<void> {
    const reply = await send('POST', path, json);
    if (reply.body === '') checkHttpStatus(reply);
    else readReply(reply, anyData);
  }

  async function deleteFile(fileName: string): Promise<void> {
    readReply(await send('DELETE', `/api/files/${encodeName(fileName)}`), anyData);
  }

  return {
    async getStatus() {
      try {
        // Every player has this call, so only here does a foreign answer prove another device.
        return readReply(await send('GET', '/api/status'), statusReply, 'not-a-player');
      } catch (error) {
        throw isPlayerError(error, 'unsupported') ? new PlayerError('not-a-player') : error;
      }
    },
    async getSettings() {
      const { version, omxVolume, wifi } = await get('/api/settings', settingsReply);
      const { ssid = null, signal = null } = wifi ?? {};
      return { version, volume: omxVolume, wifi: { ssid, signal, currentIp: login.host } };
    },
    setVolume: (volume) => postSetting('/api/settings/omxVolume', { omxVolume: volume }),
    scanWifi: () => get('/api/settings/wifiscan', wifiScanReply),
    setWifi({ ssid, security, passphrase }) {
      const open = security === 'open';
      const wifi = { ssid, pass: open ? '' : passphrase, open, apmode: 'NO' };
      return postSetting('/api/settings/wifi', { wifi });
    },

    async playFile(fileName, showForSec) {
      const duration = showForSec === null ? '' : `&duration=${showForSec}`;
      await post(`/api/play/files/play?file=${encodeName(fileName)}${duration}`);
    },
    toggleFilePause: async (fileName) => post(`/api/play/files/pause?file=${encodeName(fileName)}`),
    stopFile: async (fileName) =>
      post(`/api/play/files/stop?file=${fileName && encodeName(fileName)}`),
    playPlaylist: async (name) => post(`/api/play/playlists/${encodeName(name)}`, { play: true }),
    stopPlaylist: async (name) => post(`/api/play/playlists/${encodeName(name)}`, { stop: true }),
    togglePlaylistPause: async () =>
      readReply(await send('POST', '/api/playlistmedia/pause', {}), pauseReply),
    skip: (direction) =>
      post(`/api/playlistmedia/${direction === 'next' ? 'forward' : 'backward'}`),

    async listAssets() {
      const assets = await get('/api/files', fileListReply);
      if (assets.length > MAX_ASSETS) throw new PlayerError('too-many-assets');
      return assets;
    },
    getAsset: async (fileName) =>
      get(`/api/files/${encodeName(fileName)}`, fileDetailsReply(fileName)),
    async getExactSize(fileName) {
      const reply = await send('HEAD', `/media/${encodeName(fileName)}`);
      if (reply.status === 404) return null;
      checkHttpStatus(reply);
      const sizeBytes = optionalNumber.parse(reply.headers.get('content-length'));
      if (sizeBytes === null) throw new PlayerError('unreadable');
      return sizeBytes;
    },
    upload: async (file) =>
      readReply(
        await sendFile(transport.upload, `${origin}/api/files`, headers, file),
        uploadReply,
      ),
    processUpload: ({ fileName, sizeBytes, mime }) =>
      post('/api/postupload', {
        files: [{ name: fileName, size: sizeBytes, type: mime }],
        categories: [],
      }),
    deleteAsset: deleteFile,
    addLink: (fileName, url) =>
      post('/api/links', {
        details: { name: stemOf(fileName), type: `.${LINK_EXTENSION}`, link: url },
      }),

    listPlaylists: () => get('/api/playlists', playlistListReply),
    createPlaylist: async (name) =>
      readReply(await send('POST', '/api/playlists', { file: name }), playlistName),
    // With only `assets` sent, the playlist's layout, ticker and schedule stay as they are.
    savePlaylistItems: async (name, items) =>
      post(`/api/playlists/${encodeName(name)}`, { assets: items.map(toRow) }),
    deletePlaylist: (name) => deleteFile(`__${name}.json`),

    fileSource: (fileName) => ({ uri: `${origin}/media/${encodeName(fileName)}`, headers }),
    thumbnailSource: (thumbnailUrl) => ({ uri: origin + thumbnailUrl, headers }),
  };
}
