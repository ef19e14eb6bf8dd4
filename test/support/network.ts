import { fetch, Response } from 'undici';

import { uploadFromDisk } from '../../dev/node-transport';
import { runningStandIns } from './players';

const QUIET_TURNS = 5;
const STUCK_AFTER_NS = 30_000_000_000n;

let openRequests = 0;

function assertLoopback(url) {
  if (!url.startsWith('http://127.0.0.1:')) throw new Error('Tests reach loopback only');
}

/** Real HTTP, as one phone's transport. Nothing is ever sent to an address that is not loopback. */
export function createLink() {
  const underWay = new Set();
  let isCut = false;

  async function track(url, signal, send) {
    assertLoopback(url);
    const request = new AbortController();
    if (signal.aborted || isCut) request.abort();
    signal.addEventListener('abort', () => request.abort());
    underWay.add(request);
    openRequests += 1;
    try {
      return await send(request);
    } finally {
      openRequests -= 1;
      underWay.delete(request);
      // A killed app runs no further line.
      if (isCut) await new Promise(() => {});
    }
  }

  const link = {
    /** Every fetch so far. */
    fetches: [],
    /** Makes the next upload break off at `{ progress, how: 'drop' | 'stall' }`. */
    uploadBreak: null,

    fetch: (url, init) =>
      track(url, init.signal, async ({ signal }) => {
        link.fetches.push({ url, ...init });
        const response = await fetch(url, { ...init, signal });
        return new Response((await response.text()) || null, response);
      }),

    async upload(upload) {
      const { progress = Infinity, how } = link.uploadBreak ?? {};
      link.uploadBreak = null;
      try {
        return await track(upload.url, upload.signal, (request) =>
          uploadFromDisk({
            ...upload,
            signal: request.signal,
            onProgress(sent, total) {
              if (request.signal.aborted) return;
              upload.onProgress(Math.min(sent, total * progress), total);
              if (sent >= total * progress) request.abort();
            },
          }),
        );
      } catch (error) {
        if (how === 'stall')
          await new Promise((resolve) => upload.signal.addEventListener('abort', resolve));
        throw error;
      }
    },

    cut() {
      isCut = true;
      underWay.forEach((request) => request.abort());
    },
  };
  return link;
}

/** Waits until every open request is one that a stand-in is keeping waiting on purpose. */
export async function networkIdle() {
  const startedAt = process.hrtime.bigint();
  for (let quietTurns = 0; quietTurns < QUIET_TURNS;) {
    await new Promise(setImmediate);
    const waiting = [...runningStandIns].reduce((sum, { faults }) => sum + faults.waiting.size, 0);
    quietTurns = openRequests === waiting ? quietTurns + 1 : 0;
    if (process.hrtime.bigint() - startedAt > STUCK_AFTER_NS)
      throw new Error('The network never went quiet');
  }
}
