import { START_GRACE_MS } from '../../src/model/takeover';
import { type Check } from './check';
import { isInStatus, letPlay, whilePlaying } from './play-file';
import { yesOrNo } from './unknowns';

const START_SEC = START_GRACE_MS / 1000;
const STAY_SEC = 60;
const DURATION = 20;

export async function tryPicture(check: Check, fileName: string): Promise<void> {
  const { answers, terminal } = check;
  let canStatusTell: boolean | null = null;

  function isOnTv(): Promise<boolean | null> {
    return canStatusTell
      ? isInStatus(check, fileName)
      : terminal.ask('Is the app’s icon on the TV right now?');
  }

  await whilePlaying(check, fileName, null, async () => {
    await letPlay(check, START_SEC);
    canStatusTell = await isInStatus(check, fileName);
    if ((await isOnTv()) === false) {
      check.problems.push('The player accepted a picture, but the TV did not show it.');
      return;
    }
    answers.statusShowsFile = yesOrNo(canStatusTell);
    await letPlay(check, STAY_SEC);
    const hasStayed = await isOnTv();
    answers.pictureStays = hasStayed ? `yes, for ${STAY_SEC} s at least` : yesOrNo(hasStayed);
  });

  await whilePlaying(check, fileName, DURATION, async () => {
    await letPlay(check, START_SEC);
    const isOnEarly = await isOnTv();
    await letPlay(check, DURATION);
    const isOnLate = await isOnTv();
    const isKnown = isOnEarly !== null && isOnLate !== null;
    answers.durationIsSeconds = yesOrNo(isKnown ? isOnEarly && !isOnLate : null);
  });
}
