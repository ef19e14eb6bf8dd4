import { modeOf } from '../../src/model/on-tv';
import { isOutsideSchedule } from '../../src/model/status';
import { afterStatus, NO_TAKEOVER } from '../../src/model/takeover';
import { wayBack } from '../../src/model/way-back';

const NOW = 1_000_000;
const FILE = { name: 'sale.png' };

function playing(currentPlaylist, scheduledPlaylists = ['TV_OFF', 'Daily']) {
  const mode = isOutsideSchedule(currentPlaylist, scheduledPlaylists) ? 'manual' : 'signage';
  return { mode, currentPlaylist, scheduledPlaylists };
}

function ours(name, changes = {}) {
  return { playlist: { name, isConfirmed: true, others: [], ...changes } };
}

describe('the mode', () => {
  test.each([
    ['no status yet', null, {}, 'signage'],
    ['a scheduled playlist', playing('Daily'), {}, 'signage'],
    ['a playlist outside the schedule', playing('Lunch'), {}, 'manual'],
    ['any playlist where there is no schedule', playing('Lunch', []), {}, 'signage'],
    ['the TV switched off', playing('TV_OFF', ['Daily']), {}, 'signage'],
    ['our file', playing('Daily'), { file: FILE }, 'manual'],
    ['the scheduled playlist, played by us', playing('Daily'), ours('Daily'), 'manual'],
    ['44 s after a stop', playing('Lunch'), { playlistStopAt: NOW - 44_000 }, 'signage'],
    ['45 s after a stop', playing('Lunch'), { playlistStopAt: NOW - 45_000 }, 'manual'],
    ['our file just after a stop', playing('Lunch'), { file: FILE, playlistStopAt: NOW }, 'manual'],
  ])('with %s', (_case, status, takeover, mode) => {
    expect(modeOf(status, { ...NO_TAKEOVER, ...takeover }, NOW)).toBe(mode);
  });
});

describe('the way back', () => {
  const RESTART = { step: 'restart-schedule' };

  test.each([
    ['the schedule', playing('Daily'), {}, { step: 'nothing' }],
    ['our playlist', playing('Lunch'), ours('Lunch'), { step: 'stop', playlist: 'Lunch' }],
    [
      'a play that was never answered',
      playing('Lunch'),
      ours('Lunch', { isConfirmed: false }),
      RESTART,
    ],
    ['our play of the scheduled playlist', playing('Daily'), ours('Daily'), RESTART],
    ['our playlist, which is no longer on', playing(null), ours('Lunch'), RESTART],
    ['someone else’s playlist', playing('Lunch'), {}, RESTART],
    [
      'a playlist that we just stopped',
      playing('Lunch'),
      { playlistStopAt: NOW },
      { step: 'nothing' },
    ],
    [
      'no schedule',
      playing('Lunch', []),
      { ...ours('Lunch'), playlistBefore: 'Daily' },
      { step: 'play-previous', playlist: 'Daily' },
    ],
    [
      'no schedule or earlier playlist',
      playing('Lunch', []),
      ours('Lunch'),
      { step: 'keep-playing' },
    ],
  ])('from %s', (_case, status, takeover, way) => {
    expect(wayBack(status, { ...NO_TAKEOVER, ...takeover }, NOW)).toEqual(way);
  });
});

describe('our playlist, after a status', () => {
  const takeover = { ...NO_TAKEOVER, ...ours('Lunch', { others: ['Brunch'] }), commandAt: NOW };

  test.each([
    ['from before the command', 'Daily', NOW - 7_000, 'Lunch'],
    ['from while it starts', 'Daily', NOW + 2_000, 'Lunch'],
    ['that shows it', 'Lunch', NOW + 11_000, 'Lunch'],
    ['that shows no playlist', null, NOW + 11_000, 'Lunch'],
    ['that shows the one it was to replace', 'Brunch', NOW + 11_000, 'Brunch'],
    ['that shows another', 'Daily', NOW + 11_000, undefined],
  ])('%s', (_case, current, askedAt, name) => {
    expect(afterStatus(takeover, playing(current), askedAt).playlist?.name).toBe(name);
  });
});
