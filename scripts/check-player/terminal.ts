import { createInterface } from 'node:readline/promises';
import { setTimeout } from 'node:timers/promises';

export type Terminal = {
  print(line: string): void;
  /** Null when the person cannot tell, or nobody is there. Throws on Ctrl-C. */
  ask(question: string): Promise<boolean | null>;
  /** Throws on Ctrl-C. */
  wait(ms: number): Promise<void>;
  /** For handing the TV back, which Ctrl-C must not cut short. */
  waitRegardless(ms: number): Promise<void>;
  isInterrupted(): boolean;
};

export function openTerminal(): Terminal & { close(): void } {
  const interruption = new AbortController();
  const { signal } = interruption;
  // While this is open, Ctrl-C arrives as a key, so npm and tsx get no signal to end the run on.
  const keyboard = process.stdin.isTTY
    ? createInterface({ input: process.stdin, output: process.stderr, terminal: true })
    : null;

  function interrupt(): void {
    console.error('\nStopping. Putting everything back can take a minute.');
    interruption.abort();
  }
  keyboard?.on('SIGINT', interrupt).on('close', interrupt);
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, interrupt);

  return {
    print: console.log,
    async ask(question) {
      const prompt = `${question} [y, n, or Enter if you cannot tell] `;
      const typed = (await keyboard?.question(prompt, { signal })) ?? '';
      if (/^\s*y/i.test(typed)) return true;
      return /^\s*n/i.test(typed) ? false : null;
    },
    wait: (ms) => setTimeout(ms, undefined, { signal }),
    waitRegardless: (ms) => setTimeout(ms),
    isInterrupted: () => signal.aborted,
    close: () => keyboard?.off('close', interrupt).close(),
  };
}
