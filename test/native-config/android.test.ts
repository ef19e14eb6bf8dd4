import { generatedConfig } from './generated';

const { manifest, gradleProperties, strings } = generatedConfig().android;
const application = manifest.manifest.application[0].$;

test('a release build may use plain HTTP', () => {
  expect(application['android:usesCleartextTraffic']).toBe('true');
});

test('the app is not backed up', () => {
  expect(application['android:allowBackup']).toBe('false');
});

test('the colour scheme follows the phone', () => {
  const style = strings.resources.string.find(
    ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
  );

  expect(style._).toBe('automatic');
});

test('the network inspector, which would record logins, is off', () => {
  const inspector = gradleProperties.find(({ key }) => key === 'EX_DEV_CLIENT_NETWORK_INSPECTOR');

  expect(inspector.value).toBe('false');
});
