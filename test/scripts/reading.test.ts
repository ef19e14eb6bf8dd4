import { startPlayer } from '../support/players';
import { runCheck } from './run-check';

test('a working player passes', async () => {
  expect((await runCheck(await startPlayer())).outcome).toBe('passed');
});

test('without --try-play it only reads', async () => {
  const standIn = await startPlayer();

  await runCheck(standIn);

  const methods = new Set(standIn.requests.map((request) => request.split(' ')[0]));
  expect(methods).toEqual(new Set(['GET', 'HEAD']));
});

test('a field that the app does not read is listed too', async () => {
  expect((await runCheck(await startPlayer())).output).toContain('data.tvStatus: boolean');
});

test.each([
  ['password', 'hunter2'],
  ['encoded login', btoa('pi:hunter2')],
  ['Wi-Fi passphrase', 'correct horse'],
])('the %s is not printed', async (_name, secret) => {
  const standIn = await startPlayer();
  standIn.player.password = 'hunter2';
  standIn.player.wifi.passphrase = 'correct horse';

  const { output } = await runCheck(standIn, { password: 'hunter2' });

  expect(output).toContain('data.wifi.pass: string');
  expect(output).not.toContain(secret);
});

test('a wrong password is tried only once', async () => {
  const standIn = await startPlayer();

  await runCheck(standIn, { password: 'wrong' });

  expect(standIn.requests).toEqual(['GET /api/status']);
});

test.each(['GET /api/status', 'GET /api/settings', 'GET /api/playlists', 'GET /api/files', 'HEAD'])(
  'the run fails when %s does',
  async (request) => {
    const standIn = await startPlayer();
    standIn.faults.always('lose-request', request);

    expect((await runCheck(standIn)).outcome).toBe('failed');
  },
);

test('a player with no Wi-Fi scan still passes', async () => {
  expect((await runCheck(await startPlayer({ hasWifiScan: false }))).outcome).toBe('passed');
});
