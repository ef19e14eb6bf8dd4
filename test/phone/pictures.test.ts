import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import { captureRef } from 'react-native-view-shot';

import { pictures } from '../../src/phone/pictures';
import { pictureFile } from '../support/pictures';
import { writeToCache } from './file-system';
import { compress, manipulate, pictureAt, unreleased } from './picture-libraries';

jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const FULL_HD = { width: 1920, height: 1080 };

function photo(size) {
  return writeToCache('photo', pictureFile(size)).uri;
}

beforeEach(() => {
  unreleased.clear();
  ImageManipulator.manipulate = manipulate;
  Compressor.compress.mockImplementation(compress);
});

describe('making an upright JPEG', () => {
  test('shrinks a large photo before the compressor gets it', async () => {
    const upright = await pictures.toUprightJpeg(photo({ width: 8064, height: 6048 }));

    expect(upright).toMatchObject({ width: 1920, height: 1440 });
  });

  test('does not enlarge a small picture', async () => {
    const upright = await pictures.toUprightJpeg(photo({ width: 640, height: 480 }));

    expect(upright).toMatchObject({ width: 640, height: 480 });
  });

  test('releases the decoded pixels', async () => {
    await pictures.toUprightJpeg(photo(FULL_HD));

    expect(unreleased.size).toBe(0);
  });

  test('releases what it holds when the file is damaged', async () => {
    await expect(pictures.toUprightJpeg(writeToCache('damaged').uri)).rejects.toThrow();

    expect(unreleased.size).toBe(0);
  });
});

describe('compressing', () => {
  test('keeps the size asked for, not the library’s default', async () => {
    const uri = await pictures.compress(photo(FULL_HD), FULL_HD, 0.8);

    expect(pictureAt(uri)).toMatchObject(FULL_HD);
  });

  test('fails when the library could not write the file', async () => {
    Compressor.compress.mockResolvedValue('');

    await expect(pictures.compress(photo(FULL_HD), FULL_HD, 0.8)).rejects.toThrow(
      'could not be written',
    );
  });
});

describe('capturing a view', () => {
  const view = {};

  beforeEach(() => {
    captureRef.mockResolvedValue(
      Platform.select({ ios: '/app/a.png', android: 'file:///app/a.png' }),
    );
  });

  test('answers a file URI', async () => {
    expect(await pictures.capture(view, FULL_HD)).toBe('file:///app/a.png');
  });

  test('gives the size only to Android, which reads it as pixels', async () => {
    await pictures.capture(view, FULL_HD);

    expect(captureRef).toHaveBeenLastCalledWith(view, {
      format: 'png',
      ...Platform.select({ android: FULL_HD }),
    });
  });
});
