import { type Asset, assetNamed } from '../../model/asset';
import { reservedNames, type UploadJob } from '../../model/upload';
import { messageOf } from '../../model/user-error';
import { isPlayerError, needsLogin } from '../../player/player-error';
import { type Files } from '../../services';
import { nullOnPlayerError } from '../async';
import { type Remote } from '../remote';
import { deliver } from './deliver';
import { type Jobs } from './jobs';

type Run = { job: UploadJob; jobs: Jobs; remote: Remote; files: Files; signal: AbortSignal };

/** Takes a job from pending to done or failed, and plays its file if that was asked for. */
export async function runJob(run: Run): Promise<void> {
  const { job, jobs, remote } = run;
  let asset: Asset;
  try {
    asset = await upload(run);
  } catch (error) {
    jobs.change(job.id, { state: 'failed', error: messageOf(error), remedy: remedyFor(error) });
    return;
  }
  // Done comes before processing, which may re-encode the file: a retry would not know it by size.
  jobs.change(job.id, { state: 'done', progress: 1, sentAs: asset.fileName });
  const stored = { fileName: asset.fileName, sizeBytes: job.sizeBytes, mime: job.mime };
  await nullOnPlayerError(remote.connection.command((client) => client.processUpload(stored)));

  if (!job.playAfter || run.signal.aborted) return;
  try {
    await remote.playback.playAsset(asset, job.showForSec);
    jobs.change(job.id, { playAfter: false });
  } catch (error) {
    const message = `Uploaded, but it could not be played. ${messageOf(error)}`;
    jobs.change(job.id, { playAfter: false, error: message });
  }
}

async function upload({ job, jobs, remote, files, signal }: Run): Promise<Asset> {
  jobs.change(job.id, { state: 'uploading' });
  const fileName = await deliver({
    job,
    remote,
    files,
    signal,
    reservedNames: reservedNames(
      jobs.state.all.filter((other) => other.id !== job.id),
      job.playerId,
    ),
    onNamed: (sentAs, localUri) => jobs.change(job.id, { sentAs, localUri }),
    // Progress is shown but not saved.
    onProgress: (progress) => (job.progress = progress),
  });
  const { sizeBytes, durationSec } = job;
  const asset = {
    ...assetNamed(fileName),
    sizeBytes,
    durationSec,
    modifiedAt: new Date().toISOString(),
  };
  remote.assets.add(asset);
  return asset;
}

function remedyFor(error: unknown): UploadJob['remedy'] {
  if (needsLogin(error)) return 'edit-player';
  if (isPlayerError(error, 'disk-full')) return 'free-space';
  return null;
}
