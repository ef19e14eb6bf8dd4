// Stand-ins for expo-image-manipulator and react-native-compressor, on described pictures.
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { pictureFile, readPicture } from '../support/pictures';
import { writeFile, writeToCache } from './file-system';

/** iOS writes to the temporary folder. Android writes to the cache, with one slash in the URI. */
export const COMPRESSOR_FOLDER = Platform.select({
  ios: 'file:///private/var/app/tmp/',
  android: Paths.cache.uri.replace('file:///', 'file:/'),
});

/** The native objects that hold decoded pixels. */
export const unreleased = new Set();

export function pictureAt(uri) {
  return readPicture(new File(uri).bytesSync());
}

function nativeObject(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

function decodedImage({ width, height }) {
  return nativeObject({
    width,
    height,
    async saveAsync({ format, compress }) {
      const content = pictureFile({ width, height, format, quality: compress });
      return { width, height, uri: writeToCache(`ImageManipulator/${randomUUID()}`, content).uri };
    },
  });
}

export function manipulate(uri) {
  let size = null;
  const context = nativeObject({
    resize(newSize) {
      size = newSize;
      return context;
    },
    renderAsync: async () => decodedImage(size ?? pictureAt(uri)),
  });
  return context;
}

export async function compress(uri, { maxWidth = 1280, maxHeight = 1280, quality }) {
  const picture = pictureAt(uri);
  const { width, height } = picture;
  const scale = width > height ? maxWidth / width : maxHeight / height;
  const compressedUri = `${COMPRESSOR_FOLDER}${randomUUID()}.jpg`;
  writeFile(
    compressedUri,
    pictureFile({ ...picture, width: width * scale, height: height * scale, quality }),
  );
  return compressedUri;
}
