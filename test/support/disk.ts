import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { afterThisTest } from './cleanup';

/** The phone's storage, as a temporary folder. A URI is a path. */
export function createDisk() {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'signage-remote-'));
  const cache = path.join(root, 'cache');
  const jobs = path.join(root, 'jobs');
  fs.mkdirSync(cache);
  fs.mkdirSync(jobs);
  const remove = (target) => fs.rmSync(target, { recursive: true, force: true });
  afterThisTest(() => remove(root));

  const disk = {
    freeBytes: 10_000_000_000,
    temporaryFiles: () => fs.readdirSync(cache).map((name) => path.join(cache, name)),
    jobFolders: () => fs.readdirSync(jobs),
    write(content) {
      const uri = path.join(cache, randomUUID());
      fs.writeFileSync(uri, content);
      return uri;
    },
    files: {
      sizeOf: (uri) => (fs.existsSync(uri) ? fs.statSync(uri).size : null),
      freeBytes: () => disk.freeBytes,
      removeTemporary: remove,
      async copyForJob(jobId, uri, fileName) {
        const copy = path.join(jobs, jobId, fileName);
        fs.mkdirSync(path.dirname(copy));
        fs.copyFileSync(uri, copy);
        return copy;
      },
      nameJobCopy(jobId, fileName) {
        const folder = path.join(jobs, jobId);
        const [current] = fs.existsSync(folder) ? fs.readdirSync(folder) : [];
        if (!current) return null;
        fs.renameSync(path.join(folder, current), path.join(folder, fileName));
        return path.join(folder, fileName);
      },
      removeJobCopy: (jobId) => remove(path.join(jobs, jobId)),
      removeLeftovers(jobIds) {
        disk
          .jobFolders()
          .filter((id) => !jobIds.includes(id))
          .forEach(disk.files.removeJobCopy);
      },
    },
  };
  return disk;
}
