import { hasSomethingToShow } from '../../src/model/playlist';
import { hasSchedule } from '../../src/model/status';
import { RETURN_WINDOW_MS, START_GRACE_MS } from '../../src/model/takeover';
import { isUnanswered } from '../../src/player/player-error';
import { nullOnPlayerError } from '../../src/state/async';
import { type Check, failed } from './check';
import { type Found } from './read-calls';

const START_POLLS = 6;
/** A playlist stop brings 20 to 30 s of black, during which status cannot be believed. */
const RETURN_SEC = RETURN_WINDOW_MS / 1000;

type Play = 'on' | 'refused' | 'in-doubt';

/** Plays a playlist and returns at once. Ctrl-C cuts none of it short: all of it is the way back. */
export async function tryPlaylist(check: Check, found: Found, normal: string): Promise<void> {
  const other = found.playlists.find(
    ({ name, items }) => name !== normal && hasSomethingToShow(items, found.assets),
  );
  const name = other?.name ?? normal;
  const outcome = await play(check, name);
  if (outcome === 'refused') return;

  if (hasSchedule(found.status.scheduledPlaylists)) {
    if (outcome === 'on' && (await stopOnce(check, name))) return;
    // A stop without a play of its own leaves the TV black, so in any doubt a play goes first.
    if ((await play(check, normal)) === 'on' && (await stopOnce(check, normal))) return;
    check.problems.push('Left for you to do: choose “Restart the schedule” in the app');
  }
  await check.putBack(`Play “${normal}” again`, (client) => client.playPlaylist(normal));
  await seeItOn(check, normal);
}

/** `on` means that the player accepted the play, and that status has shown it since. */
async function play(check: Check, name: string): Promise<Play> {
  const result = await check.needed('Play a playlist', (client) => client.playPlaylist(name));
  if (failed(result)) return isUnanswered(result) ? 'in-doubt' : 'refused';
  return (await seeItOn(check, name)) ? 'on' : 'in-doubt';
}

async function seeItOn(check: Check, name: string): Promise<boolean> {
  for (let polls = 0; polls < START_POLLS; polls += 1) {
    await check.terminal.waitRegardless(START_GRACE_MS);
    const status = await nullOnPlayerError(check.client.getStatus());
    if (status?.currentPlaylist === name) return true;
  }
  check.problems.push(`Status never showed “${name}” playing. Check the TV.`);
  return false;
}

/** Answers whether the schedule is back. */
async function stopOnce(check: Check, name: string): Promise<boolean> {
  const stop = await check.needed('Stop the playlist', (client) => client.stopPlaylist(name));
  check.terminal.print(`        Waiting ${RETURN_SEC} s for the schedule to come back`);
  await check.terminal.waitRegardless(RETURN_SEC * 1000);
  if (failed(stop)) return false;

  const status = await check.needed('Status after the stop', (client) => client.getStatus());
  if (failed(status)) return false;
  const isBack = status.mode === 'signage' && status.currentPlaylist !== null;
  if (!isBack) check.problems.push(`The schedule was not back ${RETURN_SEC} s after a stop.`);
  return isBack;
}
