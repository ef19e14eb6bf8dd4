import { generatedConfig } from './generated';

const { infoPlist, podfileProperties } = generatedConfig().ios;
const transportSecurity = infoPlist.NSAppTransportSecurity;

test('local networking is allowed', () => {
  expect(transportSecurity.NSAllowsLocalNetworking).toBe(true);
});

test.each([
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '100.64.0.0/10',
  '169.254.0.0/16',
  '127.0.0.0/8',
])('plain HTTP is allowed to %s', (range) => {
  expect(transportSecurity.NSExceptionDomains[range]).toEqual({
    NSExceptionAllowsInsecureHTTPLoads: true,
  });
});

test('plain HTTP is not allowed everywhere', () => {
  expect(transportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the app asks for no access that it does not use', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each([
  ['NSCameraUsageDescription', 'to take photos for your TV'],
  ['NSLocalNetworkUsageDescription', 'to find and control your signage players'],
  ['NSPhotoLibraryUsageDescription', 'to send the photos and videos you choose'],
])('%s says why', (key, reason) => {
  expect(infoPlist[key]).toContain(reason);
});

test('the colour scheme follows the phone', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('the network inspector, under which a 401 hangs, is off', () => {
  expect(podfileProperties.EX_DEV_CLIENT_NETWORK_INSPECTOR).toBe('false');
});
