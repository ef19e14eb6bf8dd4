import { anyText } from './support/any-text';
import { clientAnswered, successWith } from './support/canned-client';
import { forAny } from './support/check';

const REPLY = { ...successWith({}), headers: { 'content-length': '1' } };

/** No file is named "", "." or "..", or has a NUL or half an emoji in its name. */
const nameOnPlayer = anyText.filter(
  (name) => !['', '.', '..'].includes(name) && !name.includes('\0') && name.isWellFormed(),
);

/** The URL of a call, after the tidying that every HTTP stack does. */
async function urlOf(call, ...args) {
  const urls = [];
  await clientAnswered(REPLY, urls)[call](...args);
  return new URL(urls[0]);
}

function segmentsOf(url) {
  return url.pathname.split('/').slice(1).map(decodeURIComponent);
}

test.each(['playFile', 'toggleFilePause', 'stopFile'])('%s carries any name in its query', (call) =>
  forAny(nameOnPlayer, async (name) => {
    const url = await urlOf(call, name, null);

    expect([...url.searchParams]).toEqual([['file', name]]);
  }),
);

test.each([
  ['playPlaylist', ['api', 'play', 'playlists']],
  ['stopPlaylist', ['api', 'play', 'playlists']],
  ['getAsset', ['api', 'files']],
  ['deleteAsset', ['api', 'files']],
  ['getExactSize', ['media']],
])('%s carries any name in its path', (call, folders) =>
  forAny(nameOnPlayer, async (name) => {
    expect(segmentsOf(await urlOf(call, name))).toEqual([...folders, name]);
  }),
);

test('savePlaylistItems carries any name in its path', () =>
  forAny(nameOnPlayer, async (name) => {
    const url = await urlOf('savePlaylistItems', name, []);

    expect(segmentsOf(url)).toEqual(['api', 'playlists', name]);
  }));

test('deletePlaylist names the file of any playlist', () =>
  forAny(nameOnPlayer, async (name) => {
    const url = await urlOf('deletePlaylist', name);

    expect(segmentsOf(url)).toEqual(['api', 'files', `__${name}.json`]);
  }));

test('the address of a picture carries any name', () =>
  forAny(nameOnPlayer, (name) => {
    const { uri } = clientAnswered(REPLY).fileSource(name);

    expect(segmentsOf(new URL(uri))).toEqual(['media', name]);
  }));

test('the address of a thumbnail carries any name', () =>
  forAny(
    nameOnPlayer.filter((name) => !name.includes('/')),
    async (name) => {
      const client = clientAnswered(
        successWith({ dbdata: { thumbnail: `/media/_thumbnails/${name}` } }),
      );

      const { uri } = client.thumbnailSource((await client.getAsset('menu.jpg')).thumbnailUrl);

      expect(segmentsOf(new URL(uri))).toEqual(['media', '_thumbnails', name]);
    },
  ));

test.each(['', '.', '..', '\uD83C'])('%j, which no URL can carry, is refused', async (name) => {
  await expect(urlOf('deleteAsset', name)).rejects.toMatchObject({ kind: 'bad-name' });
});
