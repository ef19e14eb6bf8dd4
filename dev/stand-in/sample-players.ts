import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakePlayer, type FakePlayer } from '../fake/fake-player';
import { type Quirks } from '../fake/quirks';

const PICTURES = [
  'breakfast-menu.jpg',
  'fresh-coffee.jpg',
  'lunch-special.jpg',
  'opening-hours.jpg',
  'summer-sale.jpg',
  'welcome.jpg',
];

function sample(name: string): Uint8Array {
  return readFileSync(path.join(__dirname, 'samples', name));
}

function stockedPlayer(serial: string, quirks: Partial<Quirks>): FakePlayer {
  const player = createFakePlayer(serial, quirks);
  const { disk } = player;
  for (const name of PICTURES) disk.addFile(name, { bytes: sample(name) });
  // The videos are entries only: they have a size, but no frames.
  disk.addFile('lobby-promo.mp4', {
    bytes: new Uint8Array(10_485_760),
    modifiedAt: '2024-03-02T10:15:00Z',
    durationSec: 30,
    thumbnail: sample('lobby-promo.jpg'),
  });
  disk.addFile('shop-tour.mov', { bytes: new Uint8Array(4_200_000) });
  disk.addLink('weather.weblink', 'https://example.com/weather');

  disk.addPlaylist('Everyday', [
    ['welcome.jpg', 10],
    ['fresh-coffee.jpg', 10],
    ['opening-hours.jpg', 10],
  ]);
  disk.addPlaylist('Lunch', [
    ['lunch-special.jpg', 15],
    ['lobby-promo.mp4', 30],
    ['summer-sale.jpg', 10],
  ]);
  return player;
}

/** Three players that differ in the ways that matter most to the app. */
export function samplePlayers(quirks: Partial<Quirks>): { player: FakePlayer; about: string }[] {
  const managed = stockedPlayer('stand-in-1', quirks);
  managed.tv.deploy(['Everyday']);
  const bare = stockedPlayer('stand-in-2', {
    hasDbdata: false,
    hasPostupload: false,
    statusShowsManualFile: false,
    ...quirks,
  });
  bare.tv.deploy(['Lunch', 'Everyday']);
  const standalone = stockedPlayer('stand-in-3', quirks);
  standalone.tv.playPlaylist('Everyday');

  return [
    { player: managed, about: 'has a schedule and thumbnails' },
    { player: bare, about: 'lists names only' },
    { player: standalone, about: 'has no schedule' },
  ];
}
