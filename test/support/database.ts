import initSqlJs from 'sql.js';

import { onSqlJs } from '../../dev/sql-js-database';

/** An empty SQLite database, with every statement that it has run in `statements`. */
export async function createDatabase() {
  const sqlite = new (await initSqlJs()).Database();
  const database = onSqlJs(sqlite);
  const statements = [];
  return {
    sqlite,
    statements,
    executeSync(query, params) {
      statements.push(query);
      return database.executeSync(query, params);
    },
  };
}
