import { randomUUID } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { type MultipartUpload, type Reply } from '../src/player/transport';

/** Streams a file as a phone does: named as on disk, with the framing counted in the progress. */
export function uploadFromDisk(upload: MultipartUpload): Promise<Reply> {
  const { url, headers, fieldName, fileUri, mime, onProgress, signal } = upload;
  const boundary = randomUUID();
  const head = Buffer.from(
    `--${boundary}\r\nContent-Disposition: form-data; name="${fieldName}"; filename="${path.basename(fileUri)}"\r\nContent-Type: ${mime}\r\n\r\n`,
  );
  const tail = Buffer.from(`\r\n--${boundary}--\r\n`);
  const totalBytes = head.length + statSync(fileUri).size + tail.length;

  async function* body(): AsyncGenerator<Buffer> {
    let bytesSent = 0;
    const parts: (Buffer[] | AsyncIterable<Buffer>)[] = [[head], createReadStream(fileUri), [tail]];
    for (const part of parts) {
      for await (const chunk of part) {
        yield chunk;
        bytesSent += chunk.length;
        onProgress(bytesSent, totalBytes);
      }
    }
  }

  return new Promise((resolve, reject) => {
    const framing = {
      'Content-Type': `multipart/form-data; boundary=${boundary}`,
      'Content-Length': totalBytes,
    };
    const sending = request(url, { method: 'POST', headers: { ...headers, ...framing }, signal });
    sending.on('error', reject);
    sending.on('response', (response) => {
      text(response).then(
        (replyBody) => resolve({ status: response.statusCode ?? 0, body: replyBody }),
        reject,
      );
    });
    pipeline(body(), sending).catch(reject);
  });
}
