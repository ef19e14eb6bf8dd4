import { z } from 'zod';

import { type Asset, assetNamed } from '../../model/asset';
import {
  optionalBytes,
  optionalDate,
  optionalNumber,
  optionalText,
  orNull,
  readableRows,
} from './fields';
import { encodeName, fitsInUrl } from './names';

const MEDIA_FOLDER = '/media/';
/** The player's own files, and uploads that are still arriving. */
const HIDDEN_NAME = /^[_.]|^[0-9a-f]{32}$/;

const details = z.object({
  size: optionalBytes,
  duration: optionalNumber,
  thumbnail: optionalText,
  createdAt: optionalDate,
});

/** The login goes wherever this path leads, so it must stay inside the player's media folder. */
function thumbnailUrlOf(path: string | null): string | null {
  if (!path?.startsWith(MEDIA_FOLDER)) return null;
  const names = path.slice(MEDIA_FOLDER.length).split('/');
  return names.every(fitsInUrl) ? MEDIA_FOLDER + names.map(encodeName).join('/') : null;
}

function toAsset(fileName: string, data?: z.output<typeof details> | null): Asset {
  if (!data) return assetNamed(fileName);
  return {
    ...assetNamed(fileName),
    // The player writes 0 for a size or a length that it did not measure.
    sizeBytes: data.size || null,
    durationSec: data.duration || null,
    modifiedAt: data.size ? data.createdAt : null,
    thumbnailUrl: thumbnailUrlOf(data.thumbnail),
  };
}

/** `files` decides what exists. `dbdata` can be missing, stale or doubled: its last entry wins. */
export const fileListReply = z
  .object({
    files: readableRows(z.string()),
    dbdata: readableRows(details.extend({ name: z.string() })).catch([]),
  })
  .transform(({ files, dbdata }): Asset[] => {
    const detailsByName = new Map(dbdata.map((entry) => [entry.name, entry]));
    return [...new Set(files)]
      .filter((name) => fitsInUrl(name) && !HIDDEN_NAME.test(name))
      .map((name) => toAsset(name, detailsByName.get(name)));
  });

const fileDetails = z.object({ size: optionalBytes, ctime: optionalDate, dbdata: orNull(details) });

export function fileDetailsReply(fileName: string): z.ZodType<Asset> {
  return fileDetails.transform(({ size, ctime, dbdata }) => {
    const asset = toAsset(fileName, dbdata);
    return { ...asset, sizeBytes: size ?? asset.sizeBytes, modifiedAt: ctime ?? asset.modifiedAt };
  });
}

const storedName = z.object({ name: z.string().refine(fitsInUrl) }).transform((file) => file.name);

/** The open server answers with a list, and the API reference shows one record. */
export const uploadReply = z.union([
  storedName,
  z.tuple([storedName], z.unknown()).transform(([name]) => name),
]);
