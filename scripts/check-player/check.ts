import { type Login } from '../../src/model/player';
import { createHttpClient } from '../../src/player/http/http-client';
import { type PlayerClient } from '../../src/player/player-client';
import { PlayerError } from '../../src/player/player-error';
import { type Transport } from '../../src/player/transport';
import { type Exchange, recording } from './recording';
import { fieldsOf } from './reply-fields';
import { type Terminal } from './terminal';
import { type Answers } from './unknowns';

const PUT_BACK_TRIES = 3;
const PUT_BACK_PAUSE_MS = 5_000;

type Call<Result> = (client: PlayerClient) => Promise<Result>;

/** One run against one player. It prints each call, and answers a failure instead of throwing it. */
export type Check = {
  terminal: Terminal;
  /** For polling, which is not printed. */
  client: PlayerClient;
  answers: Answers;
  /** Any one of these fails the run. */
  problems: string[];
  /** False after a problem or Ctrl-C, when nothing more may be put on the TV. */
  canGoOn(): boolean;
  needed<Result>(title: string, call: Call<Result>): Promise<Result | PlayerError>;
  optional<Result>(title: string, call: Call<Result>): Promise<Result | PlayerError>;
  /** Undoes a change. It tries more than once, so the call must be harmless to repeat. */
  putBack(title: string, call: Call<void>): Promise<void>;
};

export function failed(result: unknown): result is PlayerError {
  return result instanceof PlayerError;
}

export function createCheck(transport: Transport, login: Login, terminal: Terminal): Check {
  const exchanges: Exchange[] = [];
  const described = new Set<string>();
  const problems: string[] = [];
  const client = createHttpClient(recording(transport, exchanges), login);

  async function report<Result>(
    title: string,
    call: Call<Result>,
    failureMark: string,
  ): Promise<Result | PlayerError> {
    exchanges.length = 0;
    const result = await call(client).catch((error: unknown) => {
      if (failed(error)) return error;
      throw error;
    });
    terminal.print(
      failed(result) ? `${failureMark.padEnd(8)}${title}: ${result.message}` : `ok      ${title}`,
    );
    for (const { request, reply } of exchanges) {
      terminal.print(`          ${request} -> ${reply ? reply.status : 'no reply'}`);
      if (described.has(request)) continue;
      described.add(request);
      for (const field of fieldsOf(reply?.body ?? '')) terminal.print(`            ${field}`);
    }
    return result;
  }

  return {
    terminal,
    client,
    answers: {},
    problems,
    canGoOn: () => problems.length === 0 && !terminal.isInterrupted(),
    async needed(title, call) {
      const result = await report(title, call, 'FAILED');
      if (failed(result)) problems.push(`${title}: ${result.message}`);
      return result;
    },
    optional: (title, call) => report(`${title} (optional)`, call, 'no'),
    async putBack(title, call) {
      for (let tries = 0; tries < PUT_BACK_TRIES; tries += 1) {
        if (tries > 0) await terminal.waitRegardless(PUT_BACK_PAUSE_MS);
        if (!failed(await report(title, call, 'FAILED'))) return;
      }
      problems.push(`Left for you to do: ${title}`);
    },
  };
}
