import { passphraseProblem, ssidProblem } from '../../src/model/wifi';

test.each([
  ['', false],
  [' ', true],
  ['x'.repeat(32), true],
  ['é'.repeat(17), false],
])('the network name %j is valid: %s', (ssid, isValid) => {
  expect(ssidProblem(ssid) === undefined).toBe(isValid);
});

test.each([
  [7, false],
  [8, true],
  [63, true],
  [64, false],
])('a passphrase of %i characters is valid: %s', (length, isValid) => {
  expect(passphraseProblem({ security: 'wpa', passphrase: 'x'.repeat(length) }) === undefined).toBe(
    isValid,
  );
});
