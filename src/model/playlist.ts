import { type Asset } from './asset';
import { nameProblem } from './player';
import { TV_OFF } from './status';
import { hasControlCharacters, type Problem, tidy, withPlainPunctuation } from './text';

/** Some player versions drop these from a new name. */
const DROPPED_BY_PLAYERS = /[&/\\#,+()$~%'":*?<>{}^]/g;

export type PlaylistItem = {
  fileName: string;
  /** 0 when a row made elsewhere has no readable duration. */
  durationSec: number;
  order: number;
  /** The row as the player holds it, to be sent back by an edit. Only the client reads it. */
  original: string | null;
};

export type Playlist = { name: string; items: readonly PlaylistItem[]; totalSec: number };

export function playlistOf(name: string, items: readonly PlaylistItem[]): Playlist {
  return { name, items, totalSec: items.reduce((total, item) => total + item.durationSec, 0) };
}

function comparableName(name: string): string {
  return tidy(withPlainPunctuation(name).replace(DROPPED_BY_PLAYERS, '')).toLowerCase();
}

export function isSameName(a: string, b: string): boolean {
  return comparableName(a) === comparableName(b);
}

export function playlistNameProblem(typed: string, existing: readonly Playlist[]): Problem {
  const problem = nameProblem(typed);
  if (problem) return problem;
  if (/[/\\]/.test(typed)) return 'A name cannot contain / or \\';
  if (hasControlCharacters(tidy(typed))) return 'A name cannot contain tabs or line breaks';
  if (/^\.*$/.test(comparableName(typed))) return 'Use at least one letter or digit';
  if (isSameName(typed, TV_OFF)) return 'The player keeps this name for switching the TV off';
  const twin = existing.find((playlist) => isSameName(playlist.name, typed));
  if (twin) return `This player already has a playlist named “${twin.name}”`;
}

export function playlistsUsing(playlists: readonly Playlist[], fileName: string): string[] {
  return playlists
    .filter((playlist) => playlist.items.some((item) => item.fileName === fileName))
    .map((playlist) => playlist.name);
}

/** Where the player's assets are not known, any item counts. */
export function hasSomethingToShow(
  items: readonly PlaylistItem[],
  assets: readonly Asset[] | null,
): boolean {
  if (assets === null) return items.length > 0;
  const fileNames = new Set(items.map((item) => item.fileName));
  return assets.some((asset) => fileNames.has(asset.fileName));
}

/** The places, from 1, at which a file stands. Status names the file, not the row. */
export function placesOf(playlist: Playlist, fileName: string): number[] {
  return playlist.items.filter((item) => item.fileName === fileName).map((item) => item.order + 1);
}

export function playTheSame(a: readonly PlaylistItem[], b: readonly PlaylistItem[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      (item, index) =>
        item.fileName === b[index]?.fileName && item.durationSec === b[index]?.durationSec,
    )
  );
}
