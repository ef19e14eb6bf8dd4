import type { DB } from '@op-engineering/op-sqlite';

/**
 * Statements run synchronously. So a saved list is there in a screen's first frame, a takeover is
 * on disk before its command leaves, and no write can overtake another.
 */
export type Database = Pick<DB, 'executeSync'>;

export function inTransaction(database: Database, write: () => void): void {
  database.executeSync('BEGIN');
  try {
    write();
    database.executeSync('COMMIT');
  } catch (error) {
    database.executeSync('ROLLBACK');
    throw error;
  }
}
