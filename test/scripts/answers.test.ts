import { startPlayer } from '../support/players';
import { tryPlay } from './run-check';

test.each([
  [{ statusShowsManualFile: true }, 'started by hand? yes'],
  [{ statusShowsManualFile: false }, 'started by hand? no\n'],
  [{ pictureStaysUntilStopped: true }, 'stay on? yes'],
  [{ pictureStaysUntilStopped: false }, 'stay on? no\n'],
  [{ videoLoops: true }, 'video loop? yes'],
  [{ videoLoops: false }, 'video loop? no\n'],
  [{ durationUnitMs: 1000 }, 'in seconds? yes'],
  [{ durationUnitMs: 1 }, 'in seconds? no\n'],
  [{ durationUnitMs: 60_000 }, 'in seconds? no\n'],
  [{ durationAppliesToVideo: true }, 'apply to a video? yes'],
  [{ durationAppliesToVideo: false }, 'apply to a video? no\n'],
  [{ hasDbdata: true }, '(dbdata)? yes'],
  [{ hasDbdata: false }, '(dbdata)? no\n'],
  [{ hasThumbnails: true }, 'thumbnails? yes'],
  [{ hasThumbnails: false }, 'thumbnails? no\n'],
  [{ hasPostupload: true }, 'postupload? yes'],
  [{ hasPostupload: false }, 'postupload? no:'],
])('the quirk %j is found out with nobody watching', async (quirk, answer) => {
  expect((await tryPlay(await startPlayer(quirk))).output).toContain(answer);
});

test.each([
  [true, 'now playing? yes'],
  [false, 'now playing? no\n'],
])('a listener finds out that volumeReachesCurrentVideo is %s', async (quirk, answer) => {
  const standIn = await startPlayer({ volumeReachesCurrentVideo: quirk });
  const isAudible = () => standIn.tv.audibleVolume() > 0;
  const person = (question) => (question.startsWith('Can you hear') ? isAudible() : !isAudible());

  expect((await tryPlay(standIn, { person })).output).toContain(answer);
});

describe('where status does not name a file started by hand', () => {
  test.each([
    [true, 'stay on? yes'],
    [false, 'stay on? no\n'],
  ])('a watcher finds out that pictureStaysUntilStopped is %s', async (quirk, answer) => {
    const standIn = await startPlayer({
      statusShowsManualFile: false,
      pictureStaysUntilStopped: quirk,
    });
    const person = () => standIn.tv.showing().startsWith('file check-player');

    expect((await tryPlay(standIn, { person })).output).toContain(answer);
  });

  test('nothing is guessed when nobody is watching', async () => {
    const standIn = await startPlayer({ statusShowsManualFile: false });

    expect((await tryPlay(standIn)).output).toContain('video loop? not known');
  });

  test('a picture that the watcher never sees fails the run', async () => {
    const standIn = await startPlayer({ statusShowsManualFile: false });

    expect((await tryPlay(standIn, { person: () => false })).outcome).toBe('failed');
  });
});

test('a video of the normal playlist is not taken for one that loops', async () => {
  const standIn = await startPlayer({ videoLoops: false });
  standIn.disk.addPlaylist('Everyday', [['promo.mp4', 30]]);

  expect((await tryPlay(standIn)).output).toContain('video loop? not known');
});

test('a question that was not tried says why', async () => {
  const standIn = await startPlayer();
  standIn.disk.deleteFile('promo.mp4');

  expect((await tryPlay(standIn)).output).toContain('loop? not tried: the player has no video');
});
