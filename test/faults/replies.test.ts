import { looksLikePlayer } from '../../src/player/http/probe';
import { nullOnPlayerError } from '../../src/state/async';
import { anyReplyTo } from './support/any-reply';
import { clientAnswered, fileToSend, LOGIN, transportAnswering } from './support/canned-client';
import { forAny } from './support/check';

/** Every call that sends a request, with its arguments. */
const CALLS = {
  getStatus: [],
  getSettings: [],
  setVolume: [50],
  scanWifi: [],
  setWifi: [{ ssid: 'Shop', security: 'wpa', passphrase: 'a passphrase' }],
  playFile: ['menu.jpg', null],
  toggleFilePause: ['promo.mp4'],
  stopFile: ['menu.jpg'],
  playPlaylist: ['Lunch'],
  stopPlaylist: ['Lunch'],
  togglePlaylistPause: [],
  skip: ['next'],
  listAssets: [],
  getAsset: ['menu.jpg'],
  getExactSize: ['menu.jpg'],
  upload: [fileToSend()],
  processUpload: [{ fileName: 'menu.jpg', sizeBytes: 35_000, mime: 'image/jpeg' }],
  deleteAsset: ['menu.jpg'],
  addLink: ['news.weblink', 'https://example.com/'],
  listPlaylists: [],
  createPlaylist: ['Dinner'],
  savePlaylistItems: ['Lunch', []],
  deletePlaylist: ['Lunch'],
};

/** What a call throws, unless that is a `PlayerError`. */
function crashOf(call) {
  return nullOnPlayerError(call).then(
    () => null,
    (error) => error,
  );
}

test.each(Object.entries(CALLS))('any reply to %s gives a value or a PlayerError', (call, args) =>
  forAny(anyReplyTo(call), async (reply) => {
    expect(await crashOf(clientAnswered(reply)[call](...args))).toBeNull();
  }),
);

test('any reply to the search for players gives a yes or a no', () =>
  forAny(anyReplyTo('getStatus'), async (reply) => {
    expect(await looksLikePlayer(transportAnswering(reply).fetch, LOGIN)).toEqual(
      expect.any(Boolean),
    );
  }));

test('a playlist row nested too deeply to write out again is no crash', async () => {
  const row = '['.repeat(100_000) + ']'.repeat(100_000);
  const body = `{"success":true,"data":[{"name":"Lunch","assets":[${row}]}]}`;

  expect(await crashOf(clientAnswered({ status: 200, body }).listPlaylists())).toBeNull();
});
