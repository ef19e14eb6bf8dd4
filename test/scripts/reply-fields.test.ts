import { fieldsOf } from '../../scripts/check-player/reply-fields';

test.each([
  ['a nested field is named by its path', { wifi: { open: false } }, ['data.wifi.open: boolean']],
  ['rows are merged', [{ size: 1 }, { size: '2KB' }], ['data[].size: number | string']],
  ['an empty list is still named', { files: [] }, ['data.files: empty list']],
  ['null is told from an object', { wifi: null }, ['data.wifi: null']],
  ['JSON inside text stays closed', { wifi: '{"pass":"secret"}' }, ['data.wifi: string']],
])('%s', (_fact, data, fields) => {
  expect(fieldsOf(JSON.stringify({ success: true, data }))).toEqual(fields);
});

test('an error page has no fields', () => {
  expect(fieldsOf('<h1>404</h1>')).toEqual([]);
});
