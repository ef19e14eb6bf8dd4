import { PlayerError } from '../player-error';
import { type Reply, type Transport } from '../transport';

export const COMMON_HEADERS = {
  'Cache-Control': 'no-cache, no-store',
  // On a reused connection Android may repeat a request by itself, and a stop must go only once.
  Connection: 'close',
};

export type Method = 'GET' | 'HEAD' | 'POST' | 'DELETE';

type Request = {
  method: Method;
  url: string;
  timeoutMs: number;
  headers?: Record<string, string>;
  json?: object;
};

/** Every request but an upload passes through here. The timeout covers reading the body. */
export async function exchange(
  fetch: Transport['fetch'],
  { method, url, timeoutMs, headers, json }: Request,
): Promise<Reply & { headers: Headers }> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...COMMON_HEADERS,
        ...headers,
        ...(json && { 'Content-Type': 'application/json' }),
      },
      body: json && JSON.stringify(json),
      credentials: 'omit',
      redirect: 'manual',
      signal: timeout.signal,
    });
    // On Android, `text()` never ends if it starts after an abort, and gives part of the body if it
    // is under way during one.
    const body = timeout.signal.aborted ? '' : await response.text();
    if (timeout.signal.aborted) throw new PlayerError('unreachable');
    return { status: response.status, headers: response.headers, body };
  } catch {
    throw new PlayerError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}
