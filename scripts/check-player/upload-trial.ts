import { randomUUID } from 'node:crypto';
import { copyFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type PlayerClient } from '../../src/player/player-client';
import { type Check, failed } from './check';

const PICTURE = path.join(__dirname, '../../assets/icon.png');
const MIME = 'image/png';

/** Lends the player the app's icon: a picture that is in no playlist, and easy to tell on a TV. */
export async function withUploadedPicture(
  check: Check,
  tryOut: (fileName: string) => Promise<void>,
): Promise<void> {
  // An upload overwrites a file of the same name, so the name is one that no player can hold yet.
  const stem = `check-player-${randomUUID()}`;
  const uri = path.join(tmpdir(), `${stem}.png`);
  await copyFile(PICTURE, uri);
  try {
    const fileName = await check.needed('Upload', (client) =>
      client.upload({ uri, mime: MIME, onProgress() {}, signal: new AbortController().signal }),
    );
    if (failed(fileName)) return;

    const stored = { fileName, mime: MIME, sizeBytes: (await stat(uri)).size };
    const processed = await check.optional('Postupload', (client) => client.processUpload(stored));
    check.answers.hasPostupload = failed(processed) ? `no: ${processed.message}` : 'yes';
    await tryOut(fileName);
  } finally {
    await check.putBack(`Delete ${stem}.png`, (client) => deleteUploaded(client, stem));
    await rm(uri);
  }
}

/** Goes by the list, because an upload whose reply was lost may be on the player all the same. */
async function deleteUploaded(client: PlayerClient, stem: string): Promise<void> {
  for (const { fileName } of await client.listAssets()) {
    if (fileName.startsWith(stem)) await client.deleteAsset(fileName);
  }
}
