import { z } from 'zod';

import { type UploadJob } from '../model/upload';
import { type Database } from './database';
import { jsonColumn } from './json-column';

const jobColumn = jsonColumn(
  z.object({
    id: z.string(),
    playerId: z.string(),
    localUri: z.string(),
    fileName: z.string(),
    sentAs: z.string().nullable(),
    mime: z.string(),
    sizeBytes: z.number(),
    durationSec: z.number().nullable(),
    progress: z.number(),
    state: z.enum(['pending', 'uploading', 'done', 'failed']),
    error: z.string().nullable(),
    remedy: z.enum(['edit-player', 'free-space']).nullable(),
    playAfter: z.boolean(),
    showForSec: z.number().nullable(),
  }),
);

export function loadUploads(database: Database): UploadJob[] {
  const { rows } = database.executeSync('SELECT job FROM uploads ORDER BY rowid');
  return rows.map((row) => jobColumn.parse(row.job));
}

export function saveUpload(database: Database, job: UploadJob): void {
  database.executeSync(
    `INSERT INTO uploads (id, playerId, job) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET job = excluded.job`,
    [job.id, job.playerId, JSON.stringify(job)],
  );
}

export function deleteUpload(database: Database, jobId: string): void {
  database.executeSync('DELETE FROM uploads WHERE id = ?', [jobId]);
}
