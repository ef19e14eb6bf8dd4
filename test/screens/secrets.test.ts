// The console is watched in every screen test: see support/quiet-console.ts.
import { inspect } from 'node:util';

import { screen } from '@testing-library/react-native';

import { wait } from '../support/app';
import {
  addToPlaylist,
  chooseFromGallery,
  galleryPicture,
  openFilledEditor,
} from '../support/scenes';
import { answer, fill, goBack, tap } from '../support/user';

const PASSWORD = 'SECRET-password';
const OLD_PASSPHRASE = 'SECRET-old-wifi';
const NEW_PASSPHRASE = 'SECRET-new-wifi';
const ANY_SECRET = new RegExp(`SECRET|${btoa(`pi:${PASSWORD}`)}`);
/** A failure in which the player repeats what it was sent. */
const TELLTALE = {
  status: 200,
  body: JSON.stringify({ success: false, stat_message: `${PASSWORD} ${NEW_PASSPHRASE}` }),
};

function shownText() {
  return screen
    .getAllByText(/./, { includeHiddenElements: true })
    .map((text) => text.props.children)
    .join('\n');
}

async function walkThroughApp() {
  const scene = await openFilledEditor();
  const errorsShown = [];
  scene.player.password = PASSWORD;
  scene.player.wifi.passphrase = OLD_PASSPHRASE;
  await fill('Password', PASSWORD);
  for (const name of [
    'Test & Save',
    'Assets',
    'promo.mp4',
    'Volume up',
    'Stop',
    'Playlists',
    'Create playlist',
  ])
    await tap(name);
  await fill('Playlist name', 'Lobby');
  await addToPlaylist('menu.jpg');
  for (const name of ['Save & Play', 'Stop', 'Upload']) await tap(name);

  await chooseFromGallery(galleryPicture('cake.jpg'));
  scene.faults.once(TELLTALE, 'GET /api/files');
  await tap('Upload');
  errorsShown.push(shownText());
  await goBack();

  await tap('Wi-Fi');
  await tap('Guests', 'radio');
  await fill('Passphrase', NEW_PASSPHRASE);
  scene.faults.once(TELLTALE, 'POST /api/settings/wifi');
  await tap('Apply');
  await answer('Apply');
  errorsShown.push(shownText());
  await tap('Apply');
  await answer('Apply');
  await wait(10_000);
  return { ...scene, errorsShown };
}

function allStores() {
  const { players, remotes, uploads } = screen.UNSAFE_root.find((node) => node.props.app).props.app;
  const [{ id }] = players.state.all;
  return inspect({ players, uploads, remote: remotes.remote(id) }, { depth: null });
}

test.each([
  [
    'the database',
    ({ phone }) => Buffer.from(phone.database.sqlite.export()).toString(),
    'cake.jpg',
  ],
  ['the stores', allStores, 'Guests'],
  ['an error', ({ errorsShown }) => errorsShown.join(), 'The player refused'],
  ['a URL', ({ phone }) => phone.link.fetches.map(({ url }) => url).join(), '/api/settings/wifi'],
])('after a walk through the app, no secret is in %s', async (_place, read, harmlessTrace) => {
  const contents = read(await walkThroughApp());

  // The trace shows that the right place was searched.
  expect(contents).toContain(harmlessTrace);
  expect(contents).not.toMatch(ANY_SECRET);
});
