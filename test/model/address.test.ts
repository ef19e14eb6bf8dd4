import { isUnfinishedAddress, neighboursOf, readAddress, readPort } from '../../src/model/address';

test.each([
  '192.168.1.20',
  ' 192.168.1.20 ',
  '192,168,1,20',
  '192, 168, 1, 20',
  '１９２．１６８．１．２０',
  '192。168。1。20',
  '١٩٢٫١٦٨٫١٫٢٠',
  '192.168.001.020',
  '\u202A192.168.1.20\u202C\n',
  'HTTP://192.168.1.20/#/assets',
])('%j is read as 192.168.1.20', (typed) => {
  expect(readAddress(typed)).toEqual({ host: '192.168.1.20', port: null });
});

test('a port comes along with a pasted address', () => {
  expect(readAddress('http://192.168.1.20:8000/')).toEqual({ host: '192.168.1.20', port: '8000' });
});

test.each([
  '',
  '300.1.1.1',
  '1.2.3',
  '1.2.3.4.5',
  '1..3.4',
  '0x7f.0.0.1',
  'player.local',
  '1.2.3.4 5',
  'ftp://1.2.3.4',
  '1.2.3.4@example.com',
])('%j is not an address', (typed) => {
  expect(readAddress(typed)).toBeNull();
});

test.each([
  ['', true],
  ['192.168.1.', true],
  ['300', false],
  ['192..', false],
  ['1.2.3.4', false],
])('%j is unfinished: %s', (typed, isUnfinished) => {
  expect(isUnfinishedAddress(typed)).toBe(isUnfinished);
});

test.each([
  [' ８０００ ', 8000],
  ['1', 1],
  ['65535', 65535],
  ['0', null],
  ['65536', null],
  ['8,000', null],
  ['8e3', null],
])('the port %j is read as %s', (typed, port) => {
  expect(readPort(typed)).toBe(port);
});

test('a search starts beside the phone', () => {
  const hosts = neighboursOf('192.168.1.2').map(({ host }) => host);

  expect(hosts.slice(0, 3)).toEqual(['192.168.1.1', '192.168.1.3', '192.168.1.4']);
});

test('a search covers every other host of the /24', () => {
  expect(new Set(neighboursOf('192.168.1.2').map(({ host }) => host)).size).toBe(253);
});
