import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import { captureRef } from 'react-native-view-shot';

import { type Pictures } from '../services';

export const pictures: Pictures = {
  async toUprightJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync();
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
    } finally {
      // A decoded photo takes tens of megabytes, which should not wait for the garbage collector.
      image.release();
      context.release();
    }
  },

  compress: (uri, { width, height }, quality) =>
    Compressor.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: width,
      maxHeight: height,
      quality,
      output: 'jpg',
    }),

  async capture(view, size) {
    if (Platform.OS === 'android') return captureRef(view, { format: 'png', ...size });
    // iOS would read a size as points, and answers with a bare path.
    return `file://${await captureRef(view, { format: 'png' })}`;
  },

  async clearCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
