import { namesOf } from '../../model/asset';
import { freeFileName } from '../../model/file-name';
import { type UploadJob } from '../../model/upload';
import { UserError } from '../../model/user-error';
import { isPlayerError, isUnanswered, PlayerError } from '../../player/player-error';
import { type Files } from '../../services';
import { nullOnPlayerError } from '../async';
import { type Remote } from '../remote';
import { checkPhoneHasRoom } from './prepare';

type Delivery = {
  job: UploadJob;
  remote: Remote;
  files: Files;
  signal: AbortSignal;
  /** Names under which other jobs' files may still turn up on the player. */
  reservedNames: string[];
  /** Must save the name: after a kill, it is how a retry finds the file. */
  onNamed(sentAs: string, localUri: string): void;
  onProgress(progress: number): void;
};

/** Gets a job's file onto the player once, overwriting nothing. Answers its name there. */
export async function deliver(delivery: Delivery): Promise<string> {
  const { job, remote, files, signal, reservedNames, onNamed, onProgress } = delivery;
  const namesOnPlayer = namesOf(await remote.assets.refresh());
  const earlierName = job.sentAs;
  if (
    earlierName &&
    namesOnPlayer.includes(earlierName) &&
    (await hasArrived(delivery, earlierName))
  ) {
    return earlierName;
  }
  await checkPlayerHasRoom(delivery);

  const name = freeFileName(job.fileName, [...namesOnPlayer, ...reservedNames]);
  const uri = files.nameJobCopy(job.id, name);
  if (uri === null) throw new UserError('The file is no longer on this phone. Choose it again.');
  onNamed(name, uri);

  try {
    return await remote.connection.command((client) =>
      client.upload({ uri, mime: job.mime, signal, onProgress }),
    );
  } catch (error) {
    if (signal.aborted || !isUnanswered(error)) throw error;
    // This look also names a 401 that came part-way, which reaches the phone as a broken connection.
    if (await hasArrived(delivery, name)) return name;
    await checkForFullDisks(delivery, error);
    throw error;
  }
}

async function hasArrived({ job, remote }: Delivery, name: string): Promise<boolean> {
  return (await remote.connection.read((client) => client.getExactSize(name))) === job.sizeBytes;
}

async function checkPlayerHasRoom({ job, remote: { connection } }: Delivery): Promise<void> {
  const lacksRoom = (): boolean => job.sizeBytes > (connection.state.status?.freeBytes ?? Infinity);
  // Assets may have been deleted since the last poll.
  if (lacksRoom()) await connection.freshStatus();
  if (lacksRoom()) throw new PlayerError('disk-full');
}

async function checkForFullDisks(delivery: Delivery, error: PlayerError): Promise<void> {
  const { job, remote, files } = delivery;
  // iOS writes a second copy of the file before its first byte.
  if (job.progress === 0) checkPhoneHasRoom(files, job.sizeBytes);
  // A player whose disk fills up answers with a bare error page.
  if (
    isPlayerError(error, 'player-fault') &&
    (await nullOnPlayerError(remote.connection.freshStatus()))
  ) {
    await checkPlayerHasRoom(delivery);
  }
}
