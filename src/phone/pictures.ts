import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import { captureRef } from 'react-native-view-shot';

import { fittedSize } from '../model/upload';
import { type Pictures } from '../services';

export const pictures: Pictures = {
  // It shrinks too, because on iOS the compressor decodes its input on the JavaScript thread.
  async toUprightJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    let original: ImageRef | undefined;
    let fitted: ImageRef | undefined;
    try {
      original = await context.renderAsync();
      fitted = await context.resize(fittedSize(original)).renderAsync();
      return await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
    } finally {
      // A decoded photo takes tens of megabytes, which should not wait for the garbage collector.
      fitted?.release();
      original?.release();
      context.release();
    }
  },

  async compress(uri, { width, height }, quality) {
    const compressedUri = await Compressor.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: width,
      maxHeight: height,
      quality,
      output: 'jpg',
    });
    // Android reports a failed write as a success with an empty URI.
    if (compressedUri === '') throw new Error('The compressed picture could not be written');
    return compressedUri;
  },

  async capture(view, size) {
    if (Platform.OS === 'android') return captureRef(view, { format: 'png', ...size });
    // iOS would read a size as points, and answers with a bare path.
    return `file://${await captureRef(view, { format: 'png' })}`;
  },

  async clearCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
