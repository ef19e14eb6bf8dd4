import { createFakePlayer } from '../../dev/fake/fake-player';
import { startStandIn } from '../../dev/stand-in/stand-in';
import { afterThisTest } from './cleanup';

export const runningStandIns = new Set();

export function addressOf({ host, port }) {
  return { host, port };
}

export function bytes(length) {
  return new Uint8Array(length).fill(7);
}

/** A player with a few assets and two playlists. `Everyday` is on, by schedule unless there is none. */
export function stockedPlayer({ serial = 'serial-1', hasSchedule = true, ...quirks } = {}) {
  const player = createFakePlayer(serial, quirks);
  const { disk, tv } = player;
  const modifiedAt = '2024-03-02T12:00:00.000Z';
  disk.addFile('menu.jpg', { bytes: bytes(35_000), modifiedAt });
  disk.addFile('sale.png', { bytes: bytes(12_000), modifiedAt });
  disk.addFile('welcome.jpg', { bytes: bytes(20_000), modifiedAt });
  disk.addFile('promo.mp4', { bytes: bytes(300_000), modifiedAt, durationSec: 30 });
  disk.addLink('news.weblink', 'https://example.com/');
  disk.addPlaylist('Everyday', [['welcome.jpg', 10]]);
  disk.addPlaylist('Lunch', [
    ['menu.jpg', 15],
    ['promo.mp4', 30],
  ]);
  if (hasSchedule) tv.deploy(['Everyday']);
  else tv.playPlaylist('Everyday');
  return player;
}

/** A stocked player on a loopback port, until the test ends. */
export async function startPlayer(options = {}) {
  const player = stockedPlayer({ serial: `serial-${runningStandIns.size + 1}`, ...options });
  return serve(player);
}

export async function serve(player, port = 0) {
  const standIn = await startStandIn(player, port);
  runningStandIns.add(standIn);
  afterThisTest(async () => {
    runningStandIns.delete(standIn);
    await standIn.close();
  });
  return {
    ...standIn,
    tv: player.tv,
    disk: player.disk,
    /** The requests so far that start with this text, as in `sent('POST /api/play')`. */
    sent: (start) => standIn.requests.filter((request) => request.startsWith(start)),
  };
}
