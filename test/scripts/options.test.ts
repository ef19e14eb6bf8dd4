import { readOptions } from '../../scripts/check-player/options';

test('an address alone means a read-only run with the factory login', () => {
  expect(readOptions(['127.0.0.1'])).toEqual({
    login: { host: '127.0.0.1', port: 8000, username: 'pi', password: 'pi' },
    shouldPlay: false,
  });
});

test('a pasted URL gives its port', () => {
  expect(readOptions(['http://127.0.0.1:8100/assets']).login.port).toBe(8100);
});

test('another login can be given', () => {
  expect(readOptions(['127.0.0.1', '--username', 'shop'], 'secret').login).toMatchObject({
    username: 'shop',
    password: 'secret',
  });
});

test('--try-play allows playing', () => {
  expect(readOptions(['127.0.0.1', '--try-play']).shouldPlay).toBe(true);
});

test.each([
  ['no address', []],
  ['an invalid address', ['127.0.0.300']],
  ['an invalid port', ['127.0.0.1:70000']],
  ['a second address', ['127.0.0.1', '127.0.0.2']],
  ['a password among the arguments', ['127.0.0.1', '--password=secret']],
])('%s is refused', (_case, args) => {
  expect(readOptions(args)).toBeNull();
});
