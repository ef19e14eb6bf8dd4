import { z } from 'zod';

import { UserError } from '../model/user-error';
import { type Database, inTransaction } from './database';

/** Entry n takes a database from version n to n + 1. Add to the end; never edit a released one. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE players (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      host TEXT NOT NULL,
      port INTEGER NOT NULL,
      username TEXT NOT NULL,
      passwordRef TEXT NOT NULL,
      serial TEXT,
      lastStatus TEXT NOT NULL,
      lastSeenAt TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      UNIQUE (host, port)
    )`,
    `CREATE TABLE takeovers (
      playerId TEXT PRIMARY KEY REFERENCES players ON DELETE CASCADE,
      takeover TEXT NOT NULL
    )`,
    `CREATE TABLE assets (
      playerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
      position INTEGER NOT NULL,
      fileName TEXT NOT NULL,
      sizeBytes INTEGER,
      modifiedAt TEXT,
      durationSec REAL,
      thumbnailUrl TEXT,
      PRIMARY KEY (playerId, fileName)
    )`,
    `CREATE TABLE playlists (
      playerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
      position INTEGER NOT NULL,
      name TEXT NOT NULL,
      items TEXT NOT NULL,
      PRIMARY KEY (playerId, position)
    )`,
    `CREATE TABLE uploads (
      id TEXT PRIMARY KEY,
      playerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
      job TEXT NOT NULL
    )`,
  ],
];

const versionRow = z.object({ user_version: z.number() });

export function prepareDatabase(database: Database): void {
  database.executeSync('PRAGMA foreign_keys = ON');
  // With a write-ahead log, the write before each command does not wait for the flash memory.
  database.executeSync('PRAGMA journal_mode = WAL');
  database.executeSync('PRAGMA synchronous = NORMAL');

  const version = versionRow.parse(
    database.executeSync('PRAGMA user_version').rows[0],
  ).user_version;
  if (version > MIGRATIONS.length) {
    throw new UserError('Your players were saved by a newer version of the app. Update the app.');
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    inTransaction(database, () => {
      for (const statement of statements) database.executeSync(statement);
      database.executeSync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
