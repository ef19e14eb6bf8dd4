import { launchImageLibraryAsync } from 'expo-image-picker';

import { messageOf } from '../../src/model/user-error';
import { gallery } from '../../src/phone/gallery';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const uri = 'file:///cache/ImagePicker/a';

async function pickOne(asset) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, ...asset }] });
  const [picked] = await gallery.pick(1);
  return picked;
}

test('a video’s length is turned from milliseconds into seconds', async () => {
  const picked = await pickOne({ type: 'video', duration: 42_500 });

  expect(picked).toMatchObject({ isVideo: true, durationSec: 42.5 });
});

test('what the picker leaves out is null', async () => {
  const picked = await pickOne({ type: 'image' });

  expect(picked).toEqual({ uri, isVideo: false, name: null, mime: null, durationSec: null });
});

test('cancelling picks nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await gallery.pick(1)).toEqual([]);
});

test('a failure of the picker is put in the user’s words', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('ERR_FAILED_TO_READ_VIDEO'));

  expect(await gallery.pick(1).catch(messageOf)).toMatch(/^A chosen file could not be read/);
});
