import { formatAddress } from '../../src/model/address';
import { hasSomethingToShow } from '../../src/model/playlist';
import { type Transport } from '../../src/player/transport';
import { type Check, createCheck } from './check';
import { type Options } from './options';
import { tryPicture } from './picture-trial';
import { tryPlaylist } from './playlist-trial';
import { readPlayer } from './read-calls';
import { type Terminal } from './terminal';
import { answerLines } from './unknowns';
import { withUploadedPicture } from './upload-trial';
import { tryVideo } from './video-trial';

const FAILED = 'an earlier step failed';
const INTERRUPTED = 'the run was interrupted';

export async function checkPlayer(
  { login, shouldPlay }: Options,
  transport: Transport,
  terminal: Terminal,
): Promise<'passed' | 'failed' | 'interrupted'> {
  const check = createCheck(transport, login, terminal);
  terminal.print(`Checking ${formatAddress(login)}\n`);
  const whyNotTried = await makeCalls(check, shouldPlay).catch((error: unknown) => {
    if (terminal.isInterrupted()) return INTERRUPTED;
    throw error;
  });

  printList(terminal, 'Where players differ', answerLines(check.answers, whyNotTried));
  terminal.print('\nNever tried: Wi-Fi changes, playlist edits, links, pause and skip.');
  if (check.problems.length > 0) {
    printList(terminal, 'Problems', check.problems);
    return 'failed';
  }
  if (terminal.isInterrupted()) return 'interrupted';
  terminal.print('No needed call failed.');
  return 'passed';
}

/** Answers the reason to give for each question that is still open afterwards. */
async function makeCalls(check: Check, shouldPlay: boolean): Promise<string> {
  const found = await readPlayer(check);
  if (!found) return FAILED;
  if (!shouldPlay) return 'needs --try-play';

  const { status, playlists, assets } = found;
  if (status.mode === 'manual') return 'someone has taken the TV off its schedule';
  const normal = playlists.find(({ name }) => name === status.currentPlaylist);
  if (!normal || !hasSomethingToShow(normal.items, assets)) {
    return 'no playlist is on, so there is nothing to hand the TV back to';
  }

  if (check.canGoOn()) await withUploadedPicture(check, (fileName) => tryPicture(check, fileName));
  if (check.canGoOn()) await tryVideo(check, found, normal);
  if (check.canGoOn()) await tryPlaylist(check, found, normal.name);
  return check.terminal.isInterrupted() ? INTERRUPTED : FAILED;
}

function printList(terminal: Terminal, heading: string, lines: string[]): void {
  terminal.print(`\n${heading}`);
  for (const line of lines) terminal.print(`  ${line}`);
}
