// Decoding is native, so a test's picture is a description of one. These two steps treat it as the
// libraries' source says they do, traps included. That tests the app's use of them, not the pixels.
import fs from 'node:fs';

const FILE_BYTES = 300_000;

export function pictureFile(description = {}) {
  const picture = {
    format: 'jpeg',
    width: 4000,
    height: 3000,
    rotationTag: 0,
    location: null,
    quality: 1,
    ...description,
  };
  return JSON.stringify(picture).padEnd(FILE_BYTES);
}

export function readPicture(content) {
  return JSON.parse(Buffer.from(content).toString());
}

export function createPictures(disk) {
  return {
    async toUprightJpeg(uri) {
      const { width, height, rotationTag } = readPicture(fs.readFileSync(uri));
      const size = rotationTag % 180 === 0 ? { width, height } : { width: height, height: width };
      return { ...size, uri: disk.write(pictureFile(size)) };
    },
    // Like the real compressor, it keeps the tags that it finds, and enlarges if asked to.
    compress: async (uri, size, quality) =>
      disk.write(pictureFile({ ...readPicture(fs.readFileSync(uri)), ...size, quality })),
    capture: jest.fn(async (_view, size) => disk.write(pictureFile({ ...size, format: 'png' }))),
    clearCache: jest.fn(async () => {}),
  };
}
