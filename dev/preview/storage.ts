// A browser has no secure storage, so the preview keeps everything in memory. A reload starts it
// as a fresh install.
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { type Secrets } from '../../src/services';
import { type Database } from '../../src/storage/database';
import { secretsIn } from '../memory-secrets';
import { onSqlJs } from '../sql-js-database';

export async function loadDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return onSqlJs(new sqlJs.Database());
}

export const secrets: Secrets = secretsIn(new Map());
