import { getIpAddressAsync } from 'expo-network';

import { network } from '../../src/phone/network';

jest.mock('expo-network', () => ({ getIpAddressAsync: jest.fn() }));

test.each([
  ['192.168.1.20', '192.168.1.20'],
  ['10.169.254.3', '10.169.254.3'],
  ['0.0.0.0', null],
  ['169.254.7.9', null],
])('when the phone reports %s, its Wi-Fi address is %s', async (reported, expected) => {
  getIpAddressAsync.mockResolvedValue(reported);

  expect(await network.wifiAddress()).toBe(expected);
});

test('a search starts next to the phone’s own address', async () => {
  getIpAddressAsync.mockResolvedValue('192.168.1.20');

  const [first] = await network.addressesToSearch();

  expect(first).toEqual({ host: '192.168.1.19', port: 8000 });
});

test('off Wi-Fi there is nothing to search', async () => {
  getIpAddressAsync.mockResolvedValue('0.0.0.0');

  expect(await network.addressesToSearch()).toEqual([]);
});
