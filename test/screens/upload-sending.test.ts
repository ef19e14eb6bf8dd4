import { screen } from '@testing-library/react-native';

import { relaunch, wait } from '../support/app';
import { bytes } from '../support/players';
import { chooseFromGallery, galleryVideo, openUpload } from '../support/scenes';
import { answer, button, choose, goBack, screenTitle, tap } from '../support/user';

const UPLOAD = 'POST /api/files';

let scene;

beforeEach(async () => {
  scene = await openUpload();
  await chooseFromGallery(galleryVideo('tour.mp4'));
});

function copiesOnPlayer() {
  return scene.disk.listedNames().filter((name) => name.startsWith('tour'));
}

test('one request goes before the first byte', async () => {
  scene.requests.length = 0;

  await tap('Upload');

  expect(scene.requests.slice(0, 2)).toEqual(['GET /api/files', UPLOAD]);
});

test('a file that appeared since the list was loaded is not overwritten', async () => {
  scene.disk.addFile('tour.mp4', { bytes: bytes(5) });

  await tap('Upload');

  expect(copiesOnPlayer()).toEqual(['tour-1.mp4', 'tour.mp4']);
});

test('a player that lacks postupload still plays the file', async () => {
  scene.player.quirks.hasPostupload = false;

  await tap('Upload');

  expect(scene.tv.showing()).toBe('file tour.mp4');
});

describe('when the reply comes 40 s after the last byte', () => {
  beforeEach(async () => {
    scene.faults.once({ delayMs: 40_000 }, UPLOAD);
    await tap('Upload');
  });

  test('the job says that it is finishing', async () => {
    await wait(39_000);

    expect(screen.getByText('Finishing…')).toBeVisible();
  });

  test('it can no longer be cancelled', () => {
    expect(screen.queryByRole('button', { name: /Cancel/ })).toBeNull();
  });

  test('the file is played in the end', async () => {
    await wait(40_000);

    expect(scene.tv.showing()).toBe('file tour.mp4');
  });
});

describe('while an upload is stuck at 60%', () => {
  beforeEach(async () => {
    scene.phone.link.uploadBreak = { progress: 0.6, how: 'stall' };
    await tap('Upload');
  });

  test('it shows its progress with the size', () => {
    expect(screen.getByText('60% of 1 MB')).toBeVisible();
  });

  test('the phone stays awake', () => {
    expect(scene.phone.device.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  test('Home shows it', async () => {
    await goBack();

    expect(screen.getByRole('progressbar', { name: 'Sending tour.mp4' })).toBeVisible();
  });

  test('it fails after 30 s', async () => {
    await wait(30_000);

    expect(button('Retry tour.mp4')).toBeVisible();
  });

  test('Cancel removes the job’s copy', async () => {
    await tap('Cancel tour.mp4');

    expect(scene.phone.storage.jobFolders()).toEqual([]);
  });

  test('Cancel lets the phone sleep again', async () => {
    await tap('Cancel tour.mp4');

    expect(scene.phone.device.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test('killing the app fails the job', async () => {
    await relaunch();
    await tap('Shop');

    expect(screen.getByText('The app was closed before this upload finished.')).toBeVisible();
  });

  test('Retry works after the app was killed', async () => {
    await relaunch();
    await tap('Shop');

    await tap('Retry tour.mp4');

    expect(scene.tv.showing()).toBe('file tour.mp4');
  });

  test('deleting the player removes the job’s copy', async () => {
    await goBack();
    await goBack();

    await tap('More for Shop');
    await choose('Delete');
    await answer('Delete');

    expect(scene.phone.storage.jobFolders()).toEqual([]);
  });
});

describe('when Wi-Fi drops at 60%', () => {
  beforeEach(async () => {
    scene.phone.link.uploadBreak = { progress: 0.6, how: 'drop' };
    await tap('Upload');
  });

  test('Retry leaves one file on the player', async () => {
    await tap('Retry tour.mp4');

    expect(copiesOnPlayer()).toEqual(['tour.mp4']);
  });

  test('Discard removes the job’s copy', async () => {
    await tap('Discard tour.mp4');

    expect(scene.phone.storage.jobFolders()).toEqual([]);
  });

  test('Assets shows the failed job', async () => {
    await goBack();
    await tap('Assets');

    expect(button('Retry tour.mp4')).toBeVisible();
  });

  test('Retry says so when the copy has vanished', async () => {
    scene.phone.storage.files.removeLeftovers([]);

    await tap('Retry tour.mp4');

    expect(screen.getByText(/The file is no longer on this phone/)).toBeVisible();
  });
});

describe('when the file is stored but the reply is lost', () => {
  beforeEach(() => scene.faults.once('lose-reply', UPLOAD));

  test('the job is done', async () => {
    await tap('Upload');

    expect(screenTitle()).toBe('Now Playing');
  });

  test('a Retry that is cancelled plays nothing', async () => {
    scene.faults.once('lose-request', 'HEAD');
    await tap('Upload');
    scene.faults.once({ delayMs: 500 }, 'GET /api/files');
    await tap('Retry tour.mp4');

    await tap('Cancel tour.mp4');
    await wait(500);

    expect(scene.tv.showing()).toBe('schedule');
  });

  test('a later Retry makes no second copy', async () => {
    scene.faults.once('lose-request', 'HEAD');
    await tap('Upload');

    await tap('Retry tour.mp4');

    expect(copiesOnPlayer()).toEqual(['tour.mp4']);
  });
});

describe('when the player’s disk is full', () => {
  test('a disk that is known to be full is sent nothing', async () => {
    scene.disk.freeBytes = 1024;
    await wait(5_000);

    await tap('Upload');

    expect(scene.sent(UPLOAD)).toEqual([]);
  });

  test('a disk that filled up just now is named as the cause', async () => {
    scene.disk.freeBytes = 1024;

    await tap('Upload');

    expect(screen.getByText(/The player’s storage is full/)).toBeVisible();
  });

  test('a full disk leads to the assets', async () => {
    scene.disk.freeBytes = 1024;
    await tap('Upload');

    await tap(/Free up space/);

    expect(screenTitle()).toBe('Assets');
  });
});

test('dismissing a failed play does not offer the upload again', async () => {
  scene.faults.once('refuse', 'POST /api/play');
  await tap('Upload');

  await tap('Dismiss tour.mp4');

  expect(screenTitle()).toBe('Assets');
});

test('Retry all sends every failed file', async () => {
  await chooseFromGallery(galleryVideo('tour.mp4', { content: 'other' }));
  scene.faults.always('lose-request', UPLOAD);
  await tap('Upload');
  scene.faults.clear();

  await tap('Retry all');

  expect(copiesOnPlayer()).toEqual(['tour-1.mp4', 'tour.mp4']);
});

describe('a failure names its cause', () => {
  test('a full phone', async () => {
    scene.phone.storage.freeBytes = 1024;

    await tap('Upload');

    expect(screen.getByText(/This phone’s storage is full/)).toBeOnTheScreen();
  });

  test('a size that the player refuses', async () => {
    scene.player.quirks.maxUploadBytes = 1024;

    await tap('Upload');

    expect(screen.getByText('The player does not accept a file this large.')).toBeVisible();
  });

  test('a password that changed part-way leads to the editor', async () => {
    scene.faults.once({ delayMs: 500 }, 'GET /api/files');
    await tap('Upload');

    scene.player.password = 'changed';
    await wait(500);

    expect(button('Edit player tour.mp4')).toBeVisible();
  });

  test('a play that fails after a good upload', async () => {
    scene.faults.once('refuse', 'POST /api/play');

    await tap('Upload');

    expect(screen.getByText(/^Uploaded, but it could not be played/)).toBeVisible();
  });
});
