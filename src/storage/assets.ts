import { z } from 'zod';

import { type Asset, typeOf } from '../model/asset';
import { type Database, inTransaction } from './database';

const assetRow = z.object({
  fileName: z.string(),
  sizeBytes: z.number().nullable(),
  modifiedAt: z.string().nullable(),
  durationSec: z.number().nullable(),
  thumbnailUrl: z.string().nullable(),
});

export function loadAssets(database: Database, playerId: string): Asset[] {
  const { rows } = database.executeSync(
    'SELECT * FROM assets WHERE playerId = ? ORDER BY position',
    [playerId],
  );
  return assetRow
    .array()
    .parse(rows)
    .map((row) => ({ ...row, type: typeOf(row.fileName) }));
}

export function replaceAssets(
  database: Database,
  playerId: string,
  assets: readonly Asset[],
): void {
  inTransaction(database, () => {
    database.executeSync('DELETE FROM assets WHERE playerId = ?', [playerId]);
    // One statement for the whole list: each call into native code has a fixed cost.
    database.executeSync(
      `INSERT INTO assets (playerId, position, fileName, sizeBytes, modifiedAt, durationSec, thumbnailUrl)
       SELECT ?, key, value ->> 'fileName', value ->> 'sizeBytes', value ->> 'modifiedAt',
         value ->> 'durationSec', value ->> 'thumbnailUrl'
       FROM json_each(?)`,
      [playerId, JSON.stringify(assets)],
    );
  });
}

export function saveAssetDetails(database: Database, playerId: string, asset: Asset): void {
  database.executeSync(
    `UPDATE assets SET sizeBytes = ?, modifiedAt = ?, durationSec = ?, thumbnailUrl = ?
     WHERE playerId = ? AND fileName = ?`,
    [
      asset.sizeBytes,
      asset.modifiedAt,
      asset.durationSec,
      asset.thumbnailUrl,
      playerId,
      asset.fileName,
    ],
  );
}
