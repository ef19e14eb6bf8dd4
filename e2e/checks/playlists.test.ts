import { by } from 'detox';

import { expectText, expectVisible } from '../support/expectations';
import { control } from '../support/matchers';
import { openHome, reopenHome } from '../support/scenes';
import { fill, tap } from '../support/user';

describe('check 10: Create and play a playlist', () => {
  let scene;

  beforeEach(async () => {
    scene = await openHome();
    await tap('Playlists');
    await tap('Create playlist');
    await tap('Add assets');
    await tap('menu.jpg');
    await tap('sale.png');
    await tap('Add 2 assets');
    await fill('Playlist name', 'Lobby');
    await tap('Save & Play');
    await expectText('Now Playing');
  });

  test('the list shows the playlist as 2 items of 20 s in all', async () => {
    await reopenHome();
    await tap('Playlists');

    await expectVisible(by.text('2 items · 20 s').withAncestor(control('Lobby')));
  });

  test('the TV plays it', () => {
    expect(scene.tv.showing()).toBe('playlist Lobby');
  });
});
