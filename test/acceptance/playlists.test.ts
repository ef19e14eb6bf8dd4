import { addToPlaylist, openPlaylists } from '../support/scenes';
import { button, fill, goBack, tap } from '../support/user';

describe('check 10: Create and play a playlist', () => {
  let scene;

  beforeEach(async () => {
    scene = await openPlaylists();
    await tap('Create playlist');
    await fill('Playlist name', 'Lobby');
    await addToPlaylist('menu.jpg', 'sale.png');
    await tap('Save & Play');
  });

  test('the list shows the playlist as 2 items of 20 s in all', async () => {
    await goBack();

    expect(button('Lobby')).toHaveTextContent(/2 items · 20 s/);
  });

  test('the TV plays it', () => {
    expect(scene.tv.showing()).toBe('playlist Lobby');
  });
});
