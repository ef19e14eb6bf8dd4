import { readWebLink } from '../../src/model/web-link';

test.each([
  [' Example.com/Menu ', 'https://example.com/Menu'],
  ['HTTP://example.com', 'http://example.com'],
  ['//example.com', 'https://example.com'],
  ['example.com:8443/a?b=c#d', 'https://example.com:8443/a?b=c#d'],
  ['example.com/daily menu', 'https://example.com/daily%20menu'],
  ['ｅｘａｍｐｌｅ．ｃｏｍ／ａ', 'https://example.com/a'],
  ['192.168.1.5:3000', 'http://192.168.1.5:3000'],
  ['intranet/board', 'http://intranet/board'],
])('%j is read as %s', (typed, url) => {
  expect(readWebLink(typed).url).toBe(url);
});

test.each([
  '',
  'https://',
  'two words',
  'javascript:alert(1)',
  'file:///etc/passwd',
  'mailto:a@example.com',
  'a@example.com',
  'http//example.com',
  'example,com',
  'example..com',
])('%j is refused', (typed) => {
  expect(readWebLink(typed)).toBeNull();
});
