import { Directory, File, Paths } from 'expo-file-system';

import { type Files } from '../services';

const JOBS_FOLDER = 'upload-jobs';
/** Where Expo's modules write in the cache. `uploads` holds the multipart bodies on iOS. */
const LIBRARY_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator', 'uploads'];

function jobFolder(jobId: string): Directory {
  return new Directory(Paths.document, JOBS_FOLDER, jobId);
}

function entriesOf(folder: Directory): (File | Directory)[] {
  return folder.exists ? folder.list() : [];
}

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  sizeOf(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  freeBytes: () => Paths.availableDiskSpace,

  // The compressor and view-shot also write outside the cache folder, so the scheme decides. The
  // only original that the picker hands over is a `content:` URI, on Android.
  removeTemporary(uri) {
    if (uri.startsWith('file:')) remove(new File(uri));
  },

  async copyForJob(jobId, uri, fileName) {
    const folder = jobFolder(jobId);
    folder.create({ intermediates: true });
    const copy = new File(folder, fileName);
    await new File(uri).copy(copy);
    return copy.uri;
  },

  // The copy is found by its folder, because iOS moves the documents folder when the app is updated.
  nameJobCopy(jobId, fileName) {
    const [copy] = entriesOf(jobFolder(jobId));
    if (!copy) return null;
    if (copy.name !== fileName) copy.rename(fileName);
    return copy.uri;
  },

  removeJobCopy: (jobId) => remove(jobFolder(jobId)),

  removeLeftovers(jobIds) {
    for (const name of LIBRARY_FOLDERS) remove(new Directory(Paths.cache, name));
    entriesOf(new Directory(Paths.document, JOBS_FOLDER))
      .filter((folder) => !jobIds.includes(folder.name))
      .forEach(remove);
  },
};
