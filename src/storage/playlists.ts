import { z } from 'zod';

import { type Playlist, playlistOf } from '../model/playlist';
import { type Database, inTransaction } from './database';
import { jsonColumn } from './json-column';

const item = z.object({
  fileName: z.string(),
  durationSec: z.number(),
  order: z.number(),
  original: z.string().nullable(),
});

const playlistRow = z.object({ name: z.string(), items: jsonColumn(item.array()) });

export function loadPlaylists(database: Database, playerId: string): Playlist[] {
  const { rows } = database.executeSync(
    'SELECT name, items FROM playlists WHERE playerId = ? ORDER BY position',
    [playerId],
  );
  return playlistRow
    .array()
    .parse(rows)
    .map(({ name, items }) => playlistOf(name, items));
}

export function replacePlaylists(
  database: Database,
  playerId: string,
  playlists: readonly Playlist[],
): void {
  inTransaction(database, () => {
    database.executeSync('DELETE FROM playlists WHERE playerId = ?', [playerId]);
    database.executeSync(
      `INSERT INTO playlists (playerId, position, name, items)
       SELECT ?, key, value ->> 'name', value -> 'items' FROM json_each(?)`,
      [playerId, JSON.stringify(playlists)],
    );
  });
}
