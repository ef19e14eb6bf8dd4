import { screen } from '@testing-library/react-native';

import { openPlaylists } from '../support/scenes';
import { answer, button, fill, goBack, screenTitle, tap } from '../support/user';

const ZONED_ROW = {
  filename: 'menu.jpg',
  duration: '15',
  side: 'sale.png',
  option: { bannerText: 'Hi' },
};
const LONG_ROW = { filename: 'gone.mp4', duration: 7200, isVideo: true };
const ODD_ROW = { duration: 'soon' };
const MADE_ELSEWHERE = {
  rows: [ZONED_ROW, LONG_ROW, ODD_ROW],
  layout: '2a',
  settings: { ticker: { enable: true } },
};

async function openEditor(playlist = MADE_ELSEWHERE) {
  const scene = await openPlaylists({
    arrange: ({ disk }) => disk.playlists.set('Lunch', { ...playlist }),
  });
  await tap('Lunch');
  await tap('Edit playlist');
  return scene;
}

test('only what was edited changes', async () => {
  const { disk } = await openEditor();

  await fill('Seconds for item 1, menu.jpg', '20');
  await tap('Move down item 1, menu.jpg');
  await tap('Save');

  expect(disk.playlist('Lunch')).toEqual({
    ...MADE_ELSEWHERE,
    rows: [LONG_ROW, { ...ZONED_ROW, duration: 20 }, ODD_ROW],
  });
});

test('the detail shows the edit', async () => {
  await openEditor();

  await fill('Seconds for item 1, menu.jpg', '20');
  await tap('Save');

  expect(screen.getByText('20 s')).toBeVisible();
});

test('an untouched playlist is left without a question', async () => {
  await openEditor();

  await goBack();

  expect(screenTitle()).toBe('Lunch');
});

describe('a 501st row', () => {
  beforeEach(async () => {
    await openEditor({ ...MADE_ELSEWHERE, rows: Array(500).fill(ZONED_ROW) });
    await tap('Add assets');

    await tap('sale.png', 'checkbox');
  });

  test('is met with the limit', () => {
    expect(screen.getByText('A playlist holds at most 500 items.')).toBeVisible();
  });

  test('cannot be added', () => {
    expect(button('Add 1 asset')).toBeDisabled();
  });
});

describe('when the playlist changed on the player meanwhile', () => {
  let disk;

  beforeEach(async () => {
    ({ disk } = await openEditor());
    await fill('Seconds for item 1, menu.jpg', '20');
    disk.addPlaylist('Lunch', [['welcome.jpg', 5]]);
    await tap('Save');
  });

  test('Cancel keeps the other change', async () => {
    await answer('Cancel');

    expect(disk.playlist('Lunch').rows).toMatchObject([{ filename: 'welcome.jpg' }]);
  });

  test('Overwrite saves this one', async () => {
    await answer('Overwrite');

    expect(disk.playlist('Lunch').rows[0]).toMatchObject({ filename: 'menu.jpg', duration: 20 });
  });
});

test('creating it again spares one that was made while the question was up', async () => {
  const { disk } = await openEditor();
  disk.deletePlaylist('Lunch');
  await tap('Save');

  disk.addPlaylist('Lunch', [['welcome.jpg', 5]]);
  await answer('Create');

  expect(disk.playlist('Lunch').rows).toMatchObject([{ filename: 'welcome.jpg' }]);
});

test('a playlist that was deleted meanwhile can be created again', async () => {
  const { disk } = await openEditor();
  disk.deletePlaylist('Lunch');

  await tap('Save');
  await answer('Create');

  expect(disk.playlist('Lunch').rows).toEqual(MADE_ELSEWHERE.rows);
});
