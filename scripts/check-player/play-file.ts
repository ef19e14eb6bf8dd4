import { nullOnPlayerError } from '../../src/state/async';
import { type Check, failed } from './check';

/** Plays a file while `watch` runs. A file stop is harmless, so one follows whatever happens. */
export async function whilePlaying(
  check: Check,
  fileName: string,
  duration: number | null,
  watch: () => Promise<void>,
): Promise<void> {
  if (!check.canGoOn()) return;
  try {
    const play = await check.needed('Play a file', (client) => client.playFile(fileName, duration));
    if (!failed(play)) await watch();
  } finally {
    await check.putBack('Stop the file', (client) => client.stopFile(fileName));
  }
}

export function letPlay({ terminal }: Check, seconds: number): Promise<void> {
  terminal.print(`        Watching for ${seconds} s`);
  return terminal.wait(seconds * 1000);
}

/** Null when status cannot be read. */
export async function isInStatus(check: Check, fileName: string): Promise<boolean | null> {
  const status = await nullOnPlayerError(check.client.getStatus());
  return status && status.currentAsset === fileName;
}
