import pLimit, { type LimitFunction } from 'p-limit';

import { cleanFileName } from '../../model/file-name';
import { type UploadDraft, type UploadJob, wentWell } from '../../model/upload';
import { UserError } from '../../model/user-error';
import { type Services } from '../../services';
import { type Database } from '../../storage/database';
import { type Remotes } from '../remote';
import { createJobs, type Jobs } from './jobs';
import { checkPhoneHasRoom } from './prepare';
import { runJob } from './run-job';

export type UploadOrder = {
  drafts: readonly UploadDraft[];
  playerIds: readonly string[];
  /** Of several files, the last one is played. */
  playAfter: boolean;
  showForSec: number | null;
};

export type Uploads = {
  state: Jobs['state'];
  /** Makes a job for each file and player, and answers their ids. The jobs outlive the screen. */
  start(order: UploadOrder): Promise<string[]>;
  retry(jobId: string): void;
  /** Cancels the job if it is under way. */
  discard(jobId: string): void;
  /** Clears the news that a file arrived but could not be played. */
  dismiss(jobId: string): void;
  discardAllFor(playerId: string): void;
};

/** Sends each player's files one after another. Players do not wait for each other. */
export function createUploads(services: Services, database: Database, remotes: Remotes): Uploads {
  const { files, device } = services;
  const jobs = createJobs(services, database);
  const queues = new Map<string, LimitFunction>();
  const running = new Map<string, AbortController>();

  function enqueue({ id, playerId }: UploadJob): void {
    const queue = queues.get(playerId) ?? pLimit(1);
    queues.set(playerId, queue);
    void queue(async () => {
      const job = jobs.find(id);
      if (!job) return;
      const cancel = new AbortController();
      running.set(id, cancel);
      await runJob({ job, jobs, files, remote: remotes.remote(playerId), signal: cancel.signal });
      running.delete(id);
    });
  }

  async function createJob(
    order: UploadOrder,
    draft: UploadDraft,
    playerId: string,
  ): Promise<UploadJob> {
    const id = device.newId();
    const fileName = cleanFileName(draft.name, draft);
    return {
      id,
      playerId,
      fileName,
      localUri: await files.copyForJob(id, draft.uri, fileName),
      sentAs: null,
      mime: draft.mime,
      sizeBytes: draft.sizeBytes,
      durationSec: draft.durationSec,
      progress: 0,
      state: 'pending',
      error: null,
      remedy: null,
      playAfter: order.playAfter && draft === order.drafts.at(-1),
      showForSec: draft.kind === 'photo' ? order.showForSec : null,
    };
  }

  /** All or none, so that pressing Upload again after a failure doubles nothing. */
  async function createAllJobs(order: UploadOrder): Promise<UploadJob[]> {
    const created: UploadJob[] = [];
    try {
      for (const draft of order.drafts) {
        for (const playerId of order.playerIds)
          created.push(await createJob(order, draft, playerId));
      }
      return created;
    } catch (cause) {
      for (const job of created) files.removeJobCopy(job.id);
      throw new UserError(
        'A file is no longer on this phone, or cannot be read. Choose it again.',
        { cause },
      );
    }
  }

  function discard(jobId: string): void {
    running.get(jobId)?.abort();
    jobs.remove(jobId);
  }

  return {
    state: jobs.state,
    discard,
    async start(order) {
      const totalBytes = order.drafts.reduce((total, draft) => total + draft.sizeBytes, 0);
      checkPhoneHasRoom(files, totalBytes * order.playerIds.length);
      const created = await createAllJobs(order);
      for (const job of jobs.state.all.filter(wentWell)) jobs.remove(job.id);
      for (const job of created) {
        jobs.add(job);
        enqueue(job);
      }
      return created.map((job) => job.id);
    },
    retry(jobId) {
      const job = jobs.find(jobId);
      if (job?.state !== 'failed') return;
      jobs.change(jobId, { state: 'pending', progress: 0, error: null, remedy: null });
      enqueue(job);
    },
    dismiss: (jobId) => jobs.change(jobId, { error: null }),
    discardAllFor(playerId) {
      for (const job of jobs.state.all.filter((each) => each.playerId === playerId))
        discard(job.id);
    },
  };
}
