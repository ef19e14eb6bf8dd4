import fs from 'node:fs';
import path from 'node:path';

import { createDatabase } from '../../support/database';

const FIXTURES = path.join(__dirname, '../fixtures');

/** A database as an earlier run of the app left it, before this one opens it. */
export async function restoreDatabase(fixtureName) {
  const database = await createDatabase();
  database.sqlite.exec(fs.readFileSync(path.join(FIXTURES, fixtureName), 'utf8'));
  return database;
}

export function versionOf(database) {
  return database.executeSync('PRAGMA user_version').rows[0].user_version;
}

/** Every row, under its table's name. */
export function contentsOf(database) {
  const tables = database.executeSync("SELECT name FROM sqlite_schema WHERE type = 'table'").rows;
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.executeSync(`SELECT * FROM ${name}`).rows]),
  );
}
