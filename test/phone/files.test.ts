import { File, Paths } from 'expo-file-system';

import { files } from '../../src/phone/files';
import { fileNamesUnder, writeFile, writeToCache } from './file-system';

function copyForJob(jobId, fileName) {
  return files.copyForJob(jobId, writeToCache('picked.jpg', 'a cake').uri, fileName);
}

describe('a file’s size', () => {
  test('is in bytes', () => {
    expect(files.sizeOf(writeToCache('a.jpg', '12345').uri)).toBe(5);
  });

  test('is 0 when the file is empty', () => {
    expect(files.sizeOf(writeToCache('a.jpg', '').uri)).toBe(0);
  });

  test('is null when the file is gone', () => {
    expect(files.sizeOf(Paths.join(Paths.cache, 'gone.jpg'))).toBeNull();
  });
});

describe('removing a temporary file', () => {
  test.each([
    ['the picker', `${Paths.cache.uri}ImagePicker/a.jpg`],
    ['the compressor on iOS', 'file:///private/var/app/tmp/a.jpg'],
    ['the compressor on Android', 'file:/data/user/0/app/cache/a.jpg'],
    ['view-shot on iOS', 'file:///private/var/app/tmp/ReactNative/a.png'],
    ['view-shot on Android', 'file:///storage/emulated/0/Android/data/app/cache/a.png'],
  ])('removes what %s wrote', (_writer, uri) => {
    const file = writeFile(uri);

    files.removeTemporary(uri);

    expect(file.exists).toBe(false);
  });

  test('leaves an original in Android’s gallery', () => {
    const original = writeFile('content://media/external/file/7');

    files.removeTemporary(original.uri);

    expect(original.exists).toBe(true);
  });

  test('accepts a file that is gone already', () => {
    expect(() => files.removeTemporary(Paths.join(Paths.cache, 'gone.jpg'))).not.toThrow();
  });
});

describe('a job’s copy', () => {
  test('has the file’s bytes', async () => {
    const uri = await copyForJob('job-1', 'cake.jpg');

    expect(new File(uri).textSync()).toBe('a cake');
  });

  test('is among the documents, which the system does not clear', async () => {
    await copyForJob('job-1', 'cake.jpg');

    expect(fileNamesUnder(Paths.document)).toEqual(['cake.jpg']);
  });

  test('answers its new URI when renamed', async () => {
    const uri = await copyForJob('job-1', 'cake.jpg');

    expect(files.nameJobCopy('job-1', 'cake-1.jpg')).toBe(uri.replace('cake', 'cake-1'));
  });

  test('survives being given the name that it has', async () => {
    await copyForJob('job-1', 'cake.jpg');

    expect(new File(files.nameJobCopy('job-1', 'cake.jpg')).exists).toBe(true);
  });

  test('has no URI once it is removed', async () => {
    await copyForJob('job-1', 'cake.jpg');

    files.removeJobCopy('job-1');

    expect(files.nameJobCopy('job-1', 'cake.jpg')).toBeNull();
  });
});

describe('removing leftovers', () => {
  test('keeps only the copies of saved jobs', async () => {
    await copyForJob('saved', 'kept.jpg');
    await copyForJob('forgotten', 'dropped.jpg');

    files.removeLeftovers(['saved']);

    expect(fileNamesUnder(Paths.document)).toEqual(['kept.jpg']);
  });

  test.each(['Camera', 'ImagePicker', 'ImageManipulator', 'uploads'])(
    'clears the cache’s %s folder',
    (folder) => {
      const leftover = writeToCache(`${folder}/leftover`);

      files.removeLeftovers([]);

      expect(leftover.exists).toBe(false);
    },
  );

  test('leaves the cached thumbnails', () => {
    const thumbnail = writeToCache('image_manager_disk_cache/thumbnail');

    files.removeLeftovers([]);

    expect(thumbnail.exists).toBe(true);
  });
});
