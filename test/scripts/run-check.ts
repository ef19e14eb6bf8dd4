import { fetch } from 'undici';

import { uploadFromDisk } from '../../dev/node-transport';
import { checkPlayer } from '../../scripts/check-player/check-player';
import { addressOf } from '../support/players';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/**
 * Checks a stand-in from a terminal whose waits move the clock. `person` answers the questions.
 * `after` maps the title of a call to what happens once it has worked, which is handed Ctrl-C.
 */
export async function runCheck(
  standIn,
  { shouldPlay = false, password = 'pi', person = (_question) => null, after = {} } = {},
) {
  const lines = [];
  let isInterrupted = false;
  const pressCtrlC = () => (isInterrupted = true);
  const moveClock = async (ms) => jest.setSystemTime(Date.now() + ms);
  const unlessInterrupted = (step) => async (argument) => {
    if (isInterrupted) throw new Error('Interrupted');
    return step(argument);
  };

  const outcome = await checkPlayer(
    { login: { ...addressOf(standIn), username: 'pi', password }, shouldPlay },
    { fetch, upload: uploadFromDisk },
    {
      print(line) {
        lines.push(line);
        after[line.replace(/^ok +/, '')]?.(pressCtrlC);
      },
      ask: unlessInterrupted(person),
      wait: unlessInterrupted(moveClock),
      waitRegardless: moveClock,
      isInterrupted: () => isInterrupted,
    },
  );
  return { outcome, output: lines.join('\n') };
}

export function tryPlay(standIn, options = {}) {
  return runCheck(standIn, { ...options, shouldPlay: true });
}
