import { z } from 'zod';

import { NO_TAKEOVER, type Takeover } from '../model/takeover';
import { type Database } from './database';
import { jsonColumn } from './json-column';

const takenFile = z.object({
  name: z.string(),
  isConfirmed: z.boolean(),
  startedAt: z.number(),
  pausedAt: z.number().nullable(),
  videoSec: z.number().nullable(),
  showForSec: z.number().nullable(),
});

const takenPlaylist = z.object({
  name: z.string(),
  isConfirmed: z.boolean(),
  others: z.array(z.string()),
});

const takeoverColumn = jsonColumn(
  z.object({
    file: takenFile.nullable(),
    playlist: takenPlaylist.nullable(),
    playlistBefore: z.string().nullable(),
    commandAt: z.number().nullable(),
    playlistStopAt: z.number().nullable(),
  }),
);

export function loadTakeover(database: Database, playerId: string): Takeover {
  const [row] = database.executeSync('SELECT takeover FROM takeovers WHERE playerId = ?', [
    playerId,
  ]).rows;
  return row ? takeoverColumn.parse(row.takeover) : NO_TAKEOVER;
}

export function saveTakeover(database: Database, playerId: string, takeover: Takeover): void {
  database.executeSync('INSERT OR REPLACE INTO takeovers (playerId, takeover) VALUES (?, ?)', [
    playerId,
    JSON.stringify(takeover),
  ]);
}
