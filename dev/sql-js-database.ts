import { type Database as SqlJsDatabase, type ParamsObject } from 'sql.js';
import { z } from 'zod';

import { type Database } from '../src/storage/database';

const parameters = z.array(z.union([z.string(), z.number(), z.null()]));

/** Real SQLite, compiled to WebAssembly, behind the one call that the app makes on op-sqlite. */
export function onSqlJs(sqlite: SqlJsDatabase): Database {
  return {
    executeSync(query, params = []) {
      const statement = sqlite.prepare(query, parameters.parse(params));
      try {
        const rows: ParamsObject[] = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return { rows, rowsAffected: sqlite.getRowsModified() };
      } finally {
        statement.free();
      }
    },
  };
}
