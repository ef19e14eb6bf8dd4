import { playlistNameProblem } from '../../src/model/playlist';
import { durationOf } from '../../src/model/playlist-form';

const EXISTING = [{ name: 'Toms Café' }];

test.each(['Lobby', '本日', 'x'.repeat(40), '🎉'.repeat(40), 'Fish & chips'])(
  '%s is a valid name',
  (name) => {
    expect(playlistNameProblem(name, EXISTING)).toBeUndefined();
  },
);

test.each([
  ['x'.repeat(41), /at most 40/],
  ['a\\b', /cannot contain/],
  ['a\tb', /tabs or line breaks/],
  ['..', /letter or digit/],
  ['#%&', /letter or digit/],
  ['Tom’s\u00A0Café', /already has/],
  ['tv_off', /switching the TV off/],
  [" tom's cafe\u0301 ", /already has/],
])('%j is refused', (name, problem) => {
  expect(playlistNameProblem(name, EXISTING)).toMatch(problem);
});

test.each([
  [' 90 ', 90],
  ['９０', 90],
  ['90 s', 90],
  ['1:30', 90],
  ['3600', 3600],
  ['3601', null],
  ['0', null],
  ['1.5', null],
  ['1,500', null],
  ['2 mins', null],
  ['', null],
])('the duration %j is read as %s', (duration, seconds) => {
  expect(durationOf({ duration, saved: null })).toBe(seconds);
});
