import { z } from 'zod';

import { typeOf } from '../../model/asset';
import { type Playlist, type PlaylistItem, playlistOf } from '../../model/playlist';
import { TV_OFF } from '../../model/status';
import {
  optionalFlag,
  optionalNumber,
  optionalText,
  orNull,
  parseJson,
  readableRows,
} from './fields';
import { fitsInUrl } from './names';

/** Where a player names a playlist, it gives either the name or the whole playlist. */
export const playlistName = z.union([
  z.string().min(1),
  z.object({ name: z.string().min(1) }).transform((playlist) => playlist.name),
]);

export const pauseReply = orNull(
  z.object({ isPaused: optionalFlag }).transform((data) => data.isPaused),
);

const rowFields = z
  .object({ filename: optionalText, duration: optionalNumber })
  .catch({ filename: null, duration: null });

// Even a row that cannot be read becomes an item, so that an edit does not drop it.
function toItem(row: unknown, order: number): PlaylistItem {
  const { filename, duration } = rowFields.parse(row);
  return {
    fileName: filename ?? '',
    durationSec: Math.round(duration ?? 0),
    order,
    original: JSON.stringify(row),
  };
}

export const playlistListReply = readableRows(
  z.object({ name: z.string().refine(fitsInUrl), assets: z.array(z.unknown()).catch([]) }),
).transform((playlists): Playlist[] =>
  playlists
    .filter(({ name }) => name !== TV_OFF)
    .map(({ name, assets }) => playlistOf(name, assets.map(toItem))),
);

/** A row made elsewhere goes back as it came, side zones and all, but for an edited duration. */
export function toRow({ fileName, durationSec, order, original }: PlaylistItem): unknown {
  if (original === null) {
    const isVideo = typeOf(fileName) === 'video';
    // `main: true` would mute a video.
    return {
      filename: fileName,
      duration: durationSec,
      isVideo,
      selected: true,
      fullscreen: true,
      option: { main: false },
    };
  }
  const row = parseJson(original);
  const isEdited = toItem(row, order).durationSec !== durationSec;
  return isEdited && typeof row === 'object' ? { ...row, duration: durationSec } : row;
}
