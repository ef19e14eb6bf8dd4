import { captureRef } from 'react-native-view-shot';

import { type Size } from '../../src/model/upload';
import { type Pictures } from '../../src/services';
import { readFile, writeFile } from './files';

async function writeJpeg(
  image: ImageBitmap,
  { width, height }: Size,
  quality: number,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return writeFile(await canvas.convertToBlob({ type: 'image/jpeg', quality }), 'picture.jpg');
}

export const pictures: Pictures = {
  async toUprightJpeg(uri) {
    const image = await createImageBitmap(readFile(uri));
    return { uri: await writeJpeg(image, image, 1), width: image.width, height: image.height };
  },

  compress: async (uri, size, quality) =>
    writeJpeg(await createImageBitmap(readFile(uri)), size, quality),

  async capture(view, { width, height }) {
    // A phone captures a view at its laid-out size. A browser would capture it as scaled down for
    // the screen, so an unscaled copy is captured instead.
    const element: unknown = view;
    if (!(element instanceof HTMLElement)) throw new Error('The view is not on the page');
    const stage = document.createElement('div');
    stage.style.cssText = `position:fixed;top:0;left:0;z-index:-1;display:flex;width:${element.offsetWidth}px;height:${element.offsetHeight}px`;
    stage.append(element.cloneNode(true));
    document.body.append(stage);
    try {
      const dataUri = await captureRef({ current: stage }, { result: 'data-uri', width, height });
      return writeFile(await (await fetch(dataUri)).blob(), 'notice.png');
    } finally {
      stage.remove();
    }
  },

  clearCache: async () => console.info('A phone would clear its picture cache now.'),
};
