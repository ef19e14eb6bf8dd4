import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { readPicture } from '../support/pictures';
import { chooseFromGallery, galleryPicture, galleryVideo, openUpload } from '../support/scenes';
import { fill, screenTitle, tap } from '../support/user';

let scene;

beforeEach(async () => {
  scene = await openUpload();
});

async function upload(...items) {
  await chooseFromGallery(...items);
  await tap('Upload');
}

function pictureOnPlayer(fileName) {
  return readPicture(scene.disk.file(fileName).bytes);
}

describe('a picture', () => {
  test('is shrunk to 1920 px at quality 0.8', async () => {
    await upload(galleryPicture('a.jpg', { width: 4000, height: 3000 }));

    expect(pictureOnPlayer('a.jpg')).toMatchObject({ width: 1920, height: 1440, quality: 0.8 });
  });

  test('is never enlarged', async () => {
    await upload(galleryPicture('a.jpg', { width: 800, height: 600 }));

    expect(pictureOnPlayer('a.jpg')).toMatchObject({ width: 800, height: 600 });
  });

  test('that is stored sideways arrives upright', async () => {
    await upload(galleryPicture('a.jpg', { width: 4000, height: 3000, rotationTag: 90 }));

    expect(pictureOnPlayer('a.jpg')).toMatchObject({ width: 1440, height: 1920, rotationTag: 0 });
  });

  test('arrives without its location', async () => {
    await upload(galleryPicture('a.jpg', { location: '48.85, 2.35' }));

    expect(pictureOnPlayer('a.jpg').location).toBeNull();
  });

  test('in HEIC arrives as a JPEG', async () => {
    await upload(galleryPicture('IMG_0042.HEIC', { format: 'heic' }));

    expect(pictureOnPlayer('IMG_0042.jpg').format).toBe('jpeg');
  });
});

test.each([
  { ...galleryPicture('dance.gif', { format: 'gif' }), mime: 'image/gif' },
  galleryVideo('tour.mp4'),
])('$name arrives byte for byte', async (item) => {
  await upload(item);

  expect(Buffer.from(item.content).equals(scene.disk.file(item.name).bytes)).toBe(true);
});

describe('the name', () => {
  test.each([
    ['Menú del día (2).PNG', 'Menu-del-dia-2.jpg'],
    ['メニュー.jpg', 'photo-20270107-093000.jpg'],
    ['_DSC0001.JPG', 'DSC0001.jpg'],
    ['MENU.jpg', 'MENU-1.jpg'],
  ])('%s arrives as %s', async (name, finalName) => {
    await upload(galleryPicture(name));

    expect(scene.tv.showing()).toBe(`file ${finalName}`);
  });

  test('is shown in its final form before sending', async () => {
    await chooseFromGallery(galleryPicture('a.jpg'));

    await fill('File name', 'Menú');

    expect(screen.getByText(/Saved as Menu-1\.jpg/)).toBeVisible();
  });

  test('of several files with one name is made different for each', async () => {
    await upload(galleryPicture('a.jpg'), galleryPicture('a.png'), galleryPicture('A.heic'));

    expect(scene.disk.listedNames()).toEqual(
      expect.arrayContaining(['a.jpg', 'a-1.jpg', 'A-2.jpg']),
    );
  });
});

describe('after the upload', () => {
  test('Now Playing opens', async () => {
    await upload(galleryPicture('a.jpg'));

    expect(screenTitle()).toBe('Now Playing');
  });

  test('only the last of several files is played', async () => {
    await upload(galleryPicture('a.jpg'), galleryPicture('b.jpg'));

    expect(scene.sent('POST /api/play')).toEqual(['POST /api/play/files/play?file=b.jpg']);
  });

  test('Assets opens when Play on TV was switched off', async () => {
    await chooseFromGallery(galleryPicture('a.jpg'));

    await tap('Play on TV after upload', 'switch');
    await tap('Upload');

    expect(screenTitle()).toBe('Assets');
  });

  test('the phone keeps no copy', async () => {
    await upload(galleryPicture('a.jpg'), galleryVideo('b.mp4'));

    const { storage } = scene.phone;
    expect([...storage.temporaryFiles(), ...storage.jobFolders()]).toEqual([]);
  });
});

describe('a file that cannot be sent', () => {
  test.each([
    [galleryVideo('a.mp4', { content: '' }), 'a.mp4: The file is empty.'],
    [galleryVideo('b.mp4', { uri: 'gone' }), 'b.mp4: The file is no longer on this phone.'],
    [galleryVideo('c.xyz', { mime: null }), 'c.xyz: Players cannot show this kind of video.'],
    [
      { ...galleryPicture('d.jpg'), content: 'junk' },
      'd.jpg: The picture could not be read. It may be damaged.',
    ],
  ])('is named with its cause (%#)', async (item, message) => {
    await chooseFromGallery(item);

    expect(screen.getByText(message)).toBeVisible();
  });

  test('a video over 500 MB is refused as it is chosen', async () => {
    const uri = scene.phone.storage.write('');
    fs.truncateSync(uri, 500_000_001);

    await chooseFromGallery(galleryVideo('film.mp4', { uri }));

    expect(screen.getByText(/film\.mp4: The file is over the limit of 500 MB/)).toBeVisible();
  });

  test('does not cost the others of its pick', async () => {
    await upload(galleryVideo('a.mp4', { content: '' }), galleryPicture('b.jpg'));

    expect(scene.tv.showing()).toBe('file b.jpg');
  });

  test('more than 50 files in one pick are refused', async () => {
    await chooseFromGallery(...Array(51).fill(galleryVideo('a.mp4', { content: 'x' })));

    expect(screen.getByText('Choose at most 50 files at a time.')).toBeVisible();
  });
});
