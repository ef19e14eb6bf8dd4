import { stemOf } from '../../model/file-name';
import { formatBytes } from '../../model/format';
import { MAX_FILES_IN_PICK, MAX_UPLOAD_BYTES } from '../../model/limits';
import {
  fittedSize,
  isGif,
  JPEG_QUALITY,
  type PickedFile,
  type UploadDraft,
  videoExtensionOf,
} from '../../model/upload';
import { messageOf, UserError } from '../../model/user-error';
import { type Files, type Services } from '../../services';

/** A phone's largest photo, as a JPEG at full quality. */
const ROOM_FOR_A_PICTURE_BYTES = 50_000_000;

type Bytes = Pick<UploadDraft, 'uri' | 'mime' | 'extension'>;

export function checkPhoneHasRoom(files: Files, neededBytes: number): void {
  if (files.freeBytes() < neededBytes) {
    throw new UserError(
      `This phone’s storage is full. Free up ${formatBytes(neededBytes)} and try again.`,
    );
  }
}

function checkedSizeOf(files: Files, uri: string): number {
  const sizeBytes = files.sizeOf(uri);
  if (sizeBytes === null) throw new UserError('The file is no longer on this phone.');
  if (sizeBytes === 0) throw new UserError('The file is empty.');
  if (sizeBytes > MAX_UPLOAD_BYTES) {
    throw new UserError(
      `The file is over the limit of ${formatBytes(MAX_UPLOAD_BYTES)}. Trim it and try again.`,
    );
  }
  return sizeBytes;
}

/** The compressor alone would keep the location, so a JPEG with no tags is made first. */
async function toFittedJpeg({ pictures, files }: Services, sourceUri: string): Promise<Bytes> {
  try {
    const upright = await pictures.toUprightJpeg(sourceUri);
    const uri = await pictures.compress(upright.uri, fittedSize(upright), JPEG_QUALITY);
    if (uri !== upright.uri) files.removeTemporary(upright.uri);
    files.removeTemporary(sourceUri);
    return { uri, mime: 'image/jpeg', extension: 'jpg' };
  } catch (cause) {
    checkPhoneHasRoom(files, ROOM_FOR_A_PICTURE_BYTES);
    throw new UserError('The picture could not be read. It may be damaged.', { cause });
  }
}

async function bytesToSend(services: Services, picked: PickedFile): Promise<Bytes> {
  if (isGif(picked)) return { uri: picked.uri, mime: 'image/gif', extension: 'gif' };
  if (!picked.isVideo) return toFittedJpeg(services, picked.uri);

  const extension = videoExtensionOf(picked);
  if (extension === null) throw new UserError('Players cannot show this kind of video.');
  return { uri: picked.uri, mime: picked.mime ?? 'application/octet-stream', extension };
}

export async function prepareFile(services: Services, picked: PickedFile): Promise<UploadDraft> {
  checkedSizeOf(services.files, picked.uri);
  const bytes = await bytesToSend(services, picked);
  return {
    ...bytes,
    kind: picked.isVideo ? 'video' : 'photo',
    name: stemOf(picked.name ?? ''),
    sizeBytes: checkedSizeOf(services.files, bytes.uri),
    durationSec: picked.durationSec,
    createdAt: new Date(),
  };
}

/** Prepares one file at a time, as a decoded photo is large. A bad file does not cost the others. */
export async function prepareFiles(
  services: Services,
  picks: PickedFile[],
): Promise<{ drafts: UploadDraft[]; refusals: string[] }> {
  if (picks.length > MAX_FILES_IN_PICK) {
    return { drafts: [], refusals: [`Choose at most ${MAX_FILES_IN_PICK} files at a time.`] };
  }
  const drafts: UploadDraft[] = [];
  const refusals: string[] = [];
  for (const picked of picks) {
    try {
      drafts.push(await prepareFile(services, picked));
    } catch (error) {
      refusals.push(picked.name ? `${picked.name}: ${messageOf(error)}` : messageOf(error));
      services.files.removeTemporary(picked.uri);
    }
  }
  return { drafts, refusals };
}
