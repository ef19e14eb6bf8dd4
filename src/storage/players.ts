import { z } from 'zod';

import { type Player } from '../model/player';
import { type Database, inTransaction } from './database';

const playerRow = z.object({
  id: z.string(),
  name: z.string(),
  host: z.string(),
  port: z.number(),
  username: z.string(),
  passwordRef: z.string(),
  serial: z.string().nullable(),
  lastStatus: z.enum(['online', 'offline', 'unknown']),
  lastSeenAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export function loadPlayers(database: Database): Player[] {
  return playerRow.array().parse(database.executeSync('SELECT * FROM players ORDER BY rowid').rows);
}

// Not INSERT OR REPLACE: its hidden delete would cascade to everything saved for the player.
export function savePlayer(database: Database, player: Player): void {
  database.executeSync(
    `INSERT INTO players
       (id, name, host, port, username, passwordRef, serial, lastStatus, lastSeenAt, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, host = excluded.host, port = excluded.port,
       username = excluded.username, serial = excluded.serial, lastStatus = excluded.lastStatus,
       lastSeenAt = excluded.lastSeenAt, updatedAt = excluded.updatedAt`,
    [
      player.id,
      player.name,
      player.host,
      player.port,
      player.username,
      player.passwordRef,
      player.serial,
      player.lastStatus,
      player.lastSeenAt,
      player.createdAt,
      player.updatedAt,
    ],
  );
}

/** Saves two players that traded addresses. One waits at port 0, since addresses are unique. */
export function saveTradedPlayers(database: Database, first: Player, second: Player): void {
  inTransaction(database, () => {
    savePlayer(database, { ...second, port: 0 });
    savePlayer(database, first);
    savePlayer(database, second);
  });
}

export function deletePlayerRows(database: Database, playerId: string): void {
  database.executeSync('DELETE FROM players WHERE id = ?', [playerId]);
}
