import { type Request, type RequestHandler } from 'express';

import { PlayerError } from '../../src/player/player-error';

export type Answer = { status: number; type?: string; body: string | Uint8Array };

/** Turns a function that answers a request into a route. Null means that it never answers. */
export type Handle = (
  answer: (request: Request<Record<string, string>>) => Answer | null,
) => RequestHandler<Record<string, string>>;

export function success(data?: unknown): Answer {
  return {
    status: 200,
    type: 'json',
    body: JSON.stringify({ stat_message: 'Done', data, success: true }),
  };
}

/** A player reports a failure with HTTP 200. */
export function refusal(message: string): Answer {
  return {
    status: 200,
    type: 'json',
    body: JSON.stringify({ stat_message: message, success: false }),
  };
}

export function errorPage(status: number): Answer {
  return { status, body: `<!DOCTYPE html><html><body><h1>${status}</h1></body></html>` };
}

/** How a real player words each failure of the fake, disk paths included. */
export function answerForError(error: unknown): Answer {
  const kind = error instanceof PlayerError ? error.kind : null;
  if (kind === 'missing')
    return refusal("Error: ENOENT: no such file or directory, open '/media/store/item'");
  if (kind === 'unsupported') return errorPage(404);
  if (kind === 'too-large') return errorPage(413);
  return errorPage(500);
}
