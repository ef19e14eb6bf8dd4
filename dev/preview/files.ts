import { type Files } from '../../src/services';

const PRETEND_DISK_BYTES = 8_000_000_000;

const blobs = new Map<string, File>();
const jobCopies = new Map<string, string>();

/** Puts a blob on the preview's "disk", and answers its URI. */
export function writeFile(blob: Blob, name: string): string {
  const file = new File([blob], name, { type: blob.type });
  const uri = URL.createObjectURL(file);
  blobs.set(uri, file);
  return uri;
}

export function readFile(uri: string): File {
  const file = blobs.get(uri);
  if (!file) throw new Error('No such file');
  return file;
}

function remove(uri: string): void {
  URL.revokeObjectURL(uri);
  blobs.delete(uri);
}

function removeJobCopy(jobId: string): void {
  remove(jobCopies.get(jobId) ?? '');
  jobCopies.delete(jobId);
}

function setJobCopy(jobId: string, sourceUri: string, fileName: string): string {
  const uri = writeFile(readFile(sourceUri), fileName);
  removeJobCopy(jobId);
  jobCopies.set(jobId, uri);
  return uri;
}

export const files: Files = {
  sizeOf: (uri) => blobs.get(uri)?.size ?? null,
  freeBytes: () => [...blobs.values()].reduce((free, file) => free - file.size, PRETEND_DISK_BYTES),
  removeTemporary: remove,
  copyForJob: async (jobId, uri, fileName) => setJobCopy(jobId, uri, fileName),
  nameJobCopy(jobId, fileName) {
    const uri = jobCopies.get(jobId);
    return uri ? setJobCopy(jobId, uri, fileName) : null;
  },
  removeJobCopy,
  removeLeftovers: (jobIds) =>
    [...jobCopies.keys()].filter((id) => !jobIds.includes(id)).forEach(removeJobCopy),
};
