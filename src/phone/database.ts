import { open } from '@op-engineering/op-sqlite';

import { type Database } from '../storage/database';

export function openDatabase(): Database {
  return open({ name: 'signage-remote.sqlite' });
}
