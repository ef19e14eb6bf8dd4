import { proxy } from 'valtio';

import { isUnderWay, type UploadJob } from '../../model/upload';
import { type Services } from '../../services';
import { type Database } from '../../storage/database';
import { deleteUpload, loadUploads, saveUpload } from '../../storage/uploads';

export type Jobs = {
  state: { all: UploadJob[] };
  find(jobId: string): UploadJob | undefined;
  add(job: UploadJob): void;
  /** Does nothing once the job has been removed. */
  change(jobId: string, changes: Partial<UploadJob>): void;
  remove(jobId: string): void;
};

function afterRestart(job: UploadJob): UploadJob {
  if (!isUnderWay(job)) return job;
  return { ...job, state: 'failed', error: 'The app was closed before this upload finished.' };
}

/** The list of upload jobs. A job's row and its copy of the file last until it is done or removed. */
export function createJobs({ files, device }: Services, database: Database): Jobs {
  const state = proxy({ all: loadUploads(database).map(afterRestart) });
  files.removeLeftovers(state.all.map((job) => job.id));
  let isAwake = false;

  function keepAwakeWhileSending(): void {
    const isSending = state.all.some(isUnderWay);
    if (isSending !== isAwake) device.setKeepAwake(isSending);
    isAwake = isSending;
  }

  function find(jobId: string): UploadJob | undefined {
    return state.all.find((job) => job.id === jobId);
  }

  function release(jobId: string): void {
    deleteUpload(database, jobId);
    files.removeJobCopy(jobId);
  }

  return {
    state,
    find,
    add(job) {
      saveUpload(database, job);
      state.all.push(job);
      keepAwakeWhileSending();
    },
    change(jobId, changes) {
      const job = find(jobId);
      if (!job) return;
      Object.assign(job, changes);
      keepAwakeWhileSending();
      if (job.state === 'done') release(jobId);
      else saveUpload(database, job);
    },
    remove(jobId) {
      state.all = state.all.filter((job) => job.id !== jobId);
      keepAwakeWhileSending();
      release(jobId);
    },
  };
}
