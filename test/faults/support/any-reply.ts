import * as fc from 'fast-check';

import { anyText } from './any-text';
import { successWith } from './canned-client';

const anyJson = fc.jsonValue({ maxDepth: 2 });

/** Usually the value that belongs there, and now and then any other. */
function mostly(value) {
  return fc.oneof({ arbitrary: value, weight: 6 }, anyJson);
}

function objectWith(fields) {
  const entries = Object.entries(fields).map(([key, value]) => [key, mostly(value)]);
  return fc.record(Object.fromEntries(entries), { requiredKeys: [] });
}

function listOf(row) {
  return fc.array(mostly(row), { maxLength: 4 });
}

const name = fc.oneof(fc.constantFrom('menu.jpg', 'promo.mp4', 'Lunch', 'TV_OFF'), anyText);
const flag = fc.constantFrom(true, false, 'true', 'false', 0, 1);
const number = fc.oneof(
  fc.integer(),
  fc.double(),
  fc.double().map(String),
  fc.constantFrom('', ' 3 ', '1e999', '0x10', '9'.repeat(400)),
);
const size = fc.oneof(
  number,
  fc
    .tuple(number, fc.constantFrom('B', ' KB', 'MiB', 'G', 'T', '%'))
    .map((parts) => parts.join('')),
);
const date = fc.oneof(
  fc.date().map((value) => value.toJSON()),
  fc.constantFrom('2024-03-02T12:00:00Z', '2023-02-29T00:00:00Z', '9999-12-31T23:59:59-23:59'),
);
const thumbnail = name.map((text) => `/media/_thumbnails/${text}`);
const dbdata = objectWith({ name, size, thumbnail, duration: number, createdAt: date });
const playlist = objectWith({
  name,
  assets: listOf(objectWith({ filename: name, duration: number, option: anyJson })),
});
const wifi = objectWith({ ssid: anyText, signal: number });

/** For each call that reads a reply's `data`, data that is shaped almost right. */
const ALMOST_RIGHT = {
  getStatus: objectWith({
    playlistOn: flag,
    currentPlaylist: name,
    currentPlayingFile: name,
    playlistsDeployed: listOf(fc.oneof(name, playlist)),
    diskSpaceAvailable: size,
    cpuSerialNumber: anyText,
  }),
  getSettings: objectWith({
    version: anyText,
    omxVolume: number,
    wifi: fc.oneof(wifi, wifi.map(JSON.stringify), anyText),
  }),
  scanWifi: listOf(anyText),
  togglePlaylistPause: objectWith({ isPaused: flag }),
  listAssets: objectWith({ files: listOf(name), dbdata: listOf(dbdata) }),
  getAsset: objectWith({ size, dbdata, ctime: date }),
  upload: fc.oneof(objectWith({ name, size }), listOf(objectWith({ name, size }))),
  listPlaylists: listOf(playlist),
  createPlaylist: fc.oneof(name, playlist),
};

/** A reply that reports success, with data that is almost what the call expects. */
export function almostRightReplyTo(call) {
  return (ALMOST_RIGHT[call] ?? anyJson).map(successWith);
}

export function anyReplyTo(call) {
  const envelope = objectWith({
    success: flag,
    stat_message: fc.oneof(fc.constantFrom('ENOENT', 'ENOSPC'), anyText),
    data: ALMOST_RIGHT[call] ?? anyJson,
  }).map(JSON.stringify);
  const cutOff = fc.tuple(envelope, fc.nat(80)).map(([text, length]) => text.slice(0, length));
  return fc.oneof(
    almostRightReplyTo(call),
    fc.record({
      status: fc.oneof(fc.constantFrom(200, 401, 404), fc.integer({ min: 0, max: 999 })),
      body: fc.oneof(envelope, cutOff, fc.json(), anyText),
      headers: fc.record(
        { 'content-length': number.map(String), 'www-authenticate': fc.string() },
        { requiredKeys: [] },
      ),
    }),
  );
}
