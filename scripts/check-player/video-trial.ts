import { type Asset } from '../../src/model/asset';
import { type Playlist } from '../../src/model/playlist';
import { START_GRACE_MS } from '../../src/model/takeover';
import { type Check, failed } from './check';
import { isInStatus, letPlay, whilePlaying } from './play-file';
import { type Found } from './read-calls';
import { notTried, yesOrNo } from './unknowns';

const START_SEC = START_GRACE_MS / 1000;
const DURATION = 5;
/** Long enough to outlast the duration, and short enough to wait for. */
const MIN_VIDEO_SEC = 15;
const MAX_VIDEO_SEC = 120;

export async function tryVideo(check: Check, found: Found, normal: Playlist): Promise<void> {
  const { answers, terminal } = check;
  const videos = found.assets.filter((asset) => asset.type === 'video');
  const video = videos.find((each) => isEasyToFollow(each, normal)) ?? videos[0];
  if (!video) {
    const noVideo = notTried('the player has no video');
    answers.videoLoops = answers.durationCutsVideo = answers.volumeIsImmediate = noVideo;
    return;
  }
  const { fileName, durationSec } = video;
  let canStatusTell = isEasyToFollow(video, normal);

  async function doesLoop(): Promise<boolean | null> {
    if (!canStatusTell || durationSec === null) {
      return terminal.ask('Watch the video to its end. Did it start again at once?');
    }
    await letPlay(check, durationSec);
    return isInStatus(check, fileName);
  }

  async function isCutShort(): Promise<boolean | null> {
    await letPlay(check, DURATION + START_SEC);
    if (!canStatusTell) return terminal.ask('Was the video cut off before its end?');
    const isStillOn = await isInStatus(check, fileName);
    return isStillOn === null ? null : !isStillOn;
  }

  await whilePlaying(check, fileName, null, async () => {
    await letPlay(check, START_SEC);
    // A video that never started would otherwise pass for one that has ended.
    canStatusTell &&= (await isInStatus(check, fileName)) === true;
    answers.videoLoops = yesOrNo(await doesLoop());
  });
  await whilePlaying(check, fileName, DURATION, async () => {
    answers.durationCutsVideo = yesOrNo(await isCutShort());
  });
  await whilePlaying(check, fileName, null, async () => {
    answers.volumeIsImmediate = await tryMuting(check, found.volume);
  });
}

/** Status names a video of the normal playlist whenever its turn comes, so that proves nothing. */
function isEasyToFollow({ fileName, durationSec }: Asset, normal: Playlist): boolean {
  if (normal.items.some((item) => item.fileName === fileName)) return false;
  return durationSec !== null && durationSec >= MIN_VIDEO_SEC && durationSec <= MAX_VIDEO_SEC;
}

/** The volume only ever goes down, so that nobody near the TV is startled. */
async function tryMuting(check: Check, volume: number | null): Promise<string> {
  if (!volume) return notTried('the player is muted or reports no volume');
  if (!(await check.terminal.ask('Can you hear the video?'))) {
    return notTried('nobody heard the video');
  }
  try {
    const muted = await check.needed('Mute', (client) => client.setVolume(0));
    if (failed(muted)) return notTried('the volume could not be set');
    return yesOrNo(await check.terminal.ask('Did the sound stop while the video went on?'));
  } finally {
    await check.putBack(`Set the volume back to ${volume}`, (client) => client.setVolume(volume));
  }
}
