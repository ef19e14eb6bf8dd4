import { extensionOf, typeOf } from './asset';
import { cleanFileName, freeFileName, type NameSource } from './file-name';

const MAX_PICTURE_EDGE_PX = 1920;
export const JPEG_QUALITY = 0.8;

export type Size = { width: number; height: number };

/** A file from the camera or the gallery. Pickers leave out what they do not know. */
export type PickedFile = {
  uri: string;
  isVideo: boolean;
  name: string | null;
  mime: string | null;
  durationSec: number | null;
};

/** A file whose bytes are ready to send. */
export type UploadDraft = NameSource & {
  uri: string;
  /** As the user typed it, without an extension. */
  name: string;
  mime: string;
  sizeBytes: number;
  durationSec: number | null;
};

export type UploadJob = {
  id: string;
  playerId: string;
  /** Where the job's copy was last seen. Each attempt looks it up again, as iOS can move it. */
  localUri: string;
  /** The name that the user asked for. */
  fileName: string;
  /** The free name of the latest attempt, under which the file may be on the player already. */
  sentAs: string | null;
  mime: string;
  sizeBytes: number;
  durationSec: number | null;
  progress: number;
  state: 'pending' | 'uploading' | 'done' | 'failed';
  /** Why the job failed or, when it is done, why the file could not be played. */
  error: string | null;
  /** Where the user can put the error right. */
  remedy: 'edit-player' | 'free-space' | null;
  /** True while the file is still to be played. */
  playAfter: boolean;
  showForSec: number | null;
};

/** The names that these files would get on a player, sent one after another. */
export function finalNamesOf(
  drafts: readonly UploadDraft[],
  namesOnPlayer: readonly string[],
): string[] {
  const names: string[] = [];
  for (const draft of drafts) {
    names.push(freeFileName(cleanFileName(draft.name, draft), [...namesOnPlayer, ...names]));
  }
  return names;
}

/** Names under which the files of unfinished jobs may still turn up on a player. */
export function reservedNames(jobs: readonly UploadJob[], playerId: string): string[] {
  return jobs
    .filter((job) => job.playerId === playerId && job.state !== 'done')
    .flatMap((job) => job.sentAs ?? []);
}

export function isUnderWay(job: UploadJob): boolean {
  return job.state === 'pending' || job.state === 'uploading';
}

/** Every byte has left, and the player's reply has not come yet. */
export function isFinishing(job: UploadJob): boolean {
  return job.state === 'uploading' && job.progress >= 1;
}

export function wentWell(job: UploadJob): boolean {
  return job.state === 'done' && !job.playAfter && job.error === null;
}

/** Shrinks a picture to the longest edge allowed, and never enlarges one. */
export function fittedSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PICTURE_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

const VIDEO_EXTENSIONS: Record<string, string> = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/x-m4v': 'm4v',
  'video/webm': 'webm',
  'video/x-matroska': 'mkv',
  'video/3gpp': '3gp',
  'video/mpeg': 'mpg',
};

/** Android's picker ends every video's copy in `.mp4`, so the copy's name is asked last. */
export function videoExtensionOf({ mime, name, uri }: PickedFile): string | null {
  const named = [name ?? '', uri].find((text) => typeOf(text) === 'video');
  return VIDEO_EXTENSIONS[mime ?? ''] ?? (named ? extensionOf(named) : null);
}

export function isGif({ mime, uri }: PickedFile): boolean {
  return mime === 'image/gif' || extensionOf(uri) === 'gif';
}
