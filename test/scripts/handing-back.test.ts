import { startPlayer } from '../support/players';
import { tryPlay } from './run-check';

const FAULTS = ['refuse', 'lose-request', 'lose-reply'];
const PLAYLIST_COMMAND = 'POST /api/play/playlists';
const saysYes = () => true;
const ctrlC = (press) => press();

let standIn;

describe('a player with a schedule', () => {
  beforeEach(async () => {
    standIn = await startPlayer();
  });

  test('passes', async () => {
    expect((await tryPlay(standIn, { person: saysYes })).outcome).toBe('passed');
  });

  test('gets its schedule back', async () => {
    await tryPlay(standIn);

    expect(standIn.sent(PLAYLIST_COMMAND)).toHaveLength(2);
    expect(standIn.tv.showing()).toBe('schedule');
  });

  test('is left with the files that it had', async () => {
    const before = [...standIn.disk.files.keys()];

    await tryPlay(standIn);

    expect([...standIn.disk.files.keys()]).toEqual(before);
  });

  test('does not keep an upload whose reply was lost', async () => {
    const before = [...standIn.disk.files.keys()];
    standIn.faults.once('lose-reply', 'POST /api/files');

    await tryPlay(standIn);

    expect([...standIn.disk.files.keys()]).toEqual(before);
  });

  test('gets its volume back', async () => {
    await tryPlay(standIn, { person: saysYes });

    expect(standIn.tv.volume).toBe(50);
  });

  test('gets its volume back after Ctrl-C', async () => {
    await tryPlay(standIn, { person: saysYes, after: { Mute: ctrlC } });

    expect(standIn.tv.volume).toBe(50);
  });

  test('has its old volume printed when that cannot be put back', async () => {
    const after = { Mute: () => standIn.faults.always('refuse', 'POST /api/settings') };

    const { output } = await tryPlay(standIn, { person: saysYes, after });

    expect(output).toContain('Left for you to do: Set the volume back to 50');
  });

  test('is sent no play after Ctrl-C', async () => {
    await tryPlay(standIn, { after: { Upload: ctrlC } });

    expect(standIn.sent('POST /api/play')).toEqual([]);
  });

  test('is left alone while someone else’s playlist is on', async () => {
    standIn.tv.playPlaylist('Lunch');

    await tryPlay(standIn);

    expect(standIn.sent('POST')).toEqual([]);
  });

  test('is left alone while nothing is playing', async () => {
    standIn.tv.stopPlaylist();

    await tryPlay(standIn);

    expect(standIn.sent('POST')).toEqual([]);
  });
});

// One stop too many leaves this player black for good, so its schedule proves that there was none.
describe('a player that never recovers from black', () => {
  beforeEach(async () => {
    standIn = await startPlayer({ recoversFromBlack: false, playlistStartMs: 8_000 });
  });

  test.each(['Play a file', 'Play a playlist', 'Stop the playlist'])(
    'gets its schedule back on Ctrl-C after "%s"',
    async (title) => {
      await tryPlay(standIn, { after: { [title]: ctrlC } });

      expect(standIn.tv.showing()).toBe('schedule');
    },
  );

  test.each(['Play a file', 'Mute', 'Play a playlist', 'Stop the playlist'])(
    'ends as interrupted on Ctrl-C after "%s"',
    async (title) => {
      const { outcome } = await tryPlay(standIn, { person: saysYes, after: { [title]: ctrlC } });

      expect(outcome).toBe('interrupted');
    },
  );

  describe.each(FAULTS)('on the fault %s', (fault) => {
    test.each(['POST /api/play/files/play', PLAYLIST_COMMAND])(
      'ends as failed when %s fails',
      async (request) => {
        standIn.faults.once(fault, request);

        expect((await tryPlay(standIn)).outcome).toBe('failed');
      },
    );

    test.each(['POST /api/play/files/play', PLAYLIST_COMMAND])(
      'gets its schedule back when %s fails',
      async (request) => {
        standIn.faults.once(fault, request);

        await tryPlay(standIn);

        expect(standIn.tv.showing()).toBe('schedule');
      },
    );

    test('ends as failed when the playlist stop fails', async () => {
      const failNextCommand = jest
        .fn()
        .mockImplementationOnce(() => standIn.faults.once(fault, PLAYLIST_COMMAND));

      const { outcome } = await tryPlay(standIn, { after: { 'Play a playlist': failNextCommand } });

      expect(outcome).toBe('failed');
    });

    test('gets its schedule back when the playlist stop fails', async () => {
      const failNextCommand = jest
        .fn()
        .mockImplementationOnce(() => standIn.faults.once(fault, PLAYLIST_COMMAND));

      await tryPlay(standIn, { after: { 'Play a playlist': failNextCommand } });

      expect(standIn.tv.showing()).toBe('schedule');
    });
  });

  test('gets its normal playlist when a stop from elsewhere leaves it black', async () => {
    await tryPlay(standIn, { after: { 'Stop the playlist': () => standIn.tv.stopPlaylist() } });

    expect(standIn.tv.showing()).toBe('playlist Everyday');
  });
});

describe('a player with no schedule', () => {
  beforeEach(async () => {
    standIn = await startPlayer({ hasSchedule: false });
    standIn.player.quirks.playlistStartMs = 8_000;
  });

  test('gets its playlist back', async () => {
    await tryPlay(standIn);

    expect(standIn.sent(PLAYLIST_COMMAND)).toHaveLength(2);
    expect(standIn.tv.showing()).toBe('playlist Everyday');
  });

  test('is sent no playlist stop', async () => {
    const stop = jest.spyOn(standIn.tv, 'stopPlaylist');

    await tryPlay(standIn);

    expect(stop).not.toHaveBeenCalled();
  });
});
