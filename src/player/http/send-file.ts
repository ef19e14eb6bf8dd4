import { type FileToSend } from '../player-client';
import { PlayerError } from '../player-error';
import { type Reply, type Transport } from '../transport';
import { COMMON_HEADERS } from './exchange';

const STALL_TIMEOUT_MS = 30_000;

/** Uploads for as long as bytes keep moving. After the last one, only the system can time out. */
export async function sendFile(
  upload: Transport['upload'],
  url: string,
  headers: Record<string, string>,
  file: FileToSend,
): Promise<Reply> {
  const sending = new AbortController();
  const abort = (): void => sending.abort();
  let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
  file.signal.addEventListener('abort', abort);
  if (file.signal.aborted) abort();

  function letFinish(): void {
    clearTimeout(stallTimer);
    file.signal.removeEventListener('abort', abort);
  }

  function onProgress(bytesSent: number, totalBytes: number): void {
    clearTimeout(stallTimer);
    // On iOS, an abort after the last byte races with completion and can crash.
    if (bytesSent >= totalBytes) letFinish();
    else stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
    file.onProgress(bytesSent / totalBytes);
  }

  try {
    return await upload({
      url,
      headers: { ...COMMON_HEADERS, ...headers },
      fieldName: 'assets',
      fileUri: file.uri,
      mime: file.mime,
      onProgress,
      signal: sending.signal,
    });
  } catch {
    throw new PlayerError('unreachable');
  } finally {
    letFinish();
  }
}
