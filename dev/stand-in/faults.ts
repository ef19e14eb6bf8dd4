import { type RequestHandler, type Response } from 'express';

import { type Answer, answerForError, type Handle, refusal } from './answers';

/**
 * - `silent`, `lose-request`, `refuse` and an `Answer`: the player does not act.
 * - `lose-reply` and `{ delayMs }`: it acts, and its reply is lost or late.
 */
export type Fault =
  'silent' | 'lose-request' | 'refuse' | 'lose-reply' | { delayMs: number } | Answer;

type Rule = { fault: Fault; start: string; isOnce: boolean };

/** What goes wrong between the phone and the player. Rules match the start of "METHOD /path". */
export class Faults {
  /** Requests that are being kept waiting. */
  readonly waiting = new Set<Response>();
  private rules: Rule[] = [];
  private readonly chosen = new WeakMap<Response, Fault>();

  always(fault: Fault, start = ''): void {
    this.rules.unshift({ fault, start, isOnce: false });
  }

  once(fault: Fault, start: string): void {
    this.rules.unshift({ fault, start, isOnce: true });
  }

  clear(): void {
    this.rules = [];
  }

  /** Goes before every route. */
  readonly intercept: RequestHandler = (request, response, next) => {
    const rule = this.rules.find(({ start }) =>
      `${request.method} ${request.url}`.startsWith(start),
    );
    if (!rule) return next();
    if (rule.isOnce) this.rules = this.rules.filter((each) => each !== rule);

    const { fault } = rule;
    if (fault === 'silent') return this.keepWaiting(response);
    if (fault === 'lose-request') return void response.destroy();
    if (fault === 'refuse') return send(response, refusal('Not now'));
    if (typeof fault === 'object' && 'status' in fault) return send(response, fault);
    this.chosen.set(response, fault);
    next();
  };

  readonly handle: Handle = (answerOf) => (request, response) => {
    try {
      this.deliver(response, answerOf(request));
    } catch (error) {
      this.deliver(response, answerForError(error));
    }
  };

  private deliver(response: Response, answer: Answer | null): void {
    const fault = this.chosen.get(response);
    if (answer === null) return this.keepWaiting(response);
    if (fault === 'lose-reply') return void response.destroy();
    if (typeof fault !== 'object' || !('delayMs' in fault)) return send(response, answer);

    this.keepWaiting(response);
    setTimeout(() => {
      if (this.waiting.delete(response)) send(response, answer);
    }, fault.delayMs);
  }

  private keepWaiting(response: Response): void {
    this.waiting.add(response);
    response.on('close', () => this.waiting.delete(response));
  }
}

function send(response: Response, { status, type = 'html', body }: Answer): void {
  if (status === 401) response.set('WWW-Authenticate', 'Basic realm="Secure Area"');
  response.status(status).type(type).send(Buffer.from(body));
}
