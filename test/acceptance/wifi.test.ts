import { screen } from '@testing-library/react-native';

import { openWifi } from '../support/scenes';
import { button, fill, tap, type } from '../support/user';

describe('check 12: Wi-Fi passphrase required', () => {
  beforeEach(async () => {
    await openWifi();
    await fill('Network name (SSID)', 'Back office');
    await tap('WPA/WPA2', 'radio');
    await type('Passphrase', 'abcde');
  });

  test('a validation error appears', () => {
    expect(screen.getByText('A passphrase has 8 to 63 characters')).toBeVisible();
  });

  test('Apply is disabled', () => {
    expect(button('Apply')).toBeDisabled();
  });
});
