import { by } from 'detox';

import { expectDisabled, expectText } from '../support/expectations';
import { openHome } from '../support/scenes';
import { fill, scrollDownTo, tap, type } from '../support/user';

describe('check 12: Wi-Fi passphrase required', () => {
  beforeEach(async () => {
    await openHome();
    await scrollDownTo(by.text('Wi-Fi'));
    await tap('Wi-Fi');
    await fill('Network name (SSID)', 'Back office');
    await scrollDownTo(by.text('WPA/WPA2'));
    await tap('WPA/WPA2');
    await type('Passphrase', 'abcde');
  });

  test('a validation error appears', async () => {
    await expectText('A passphrase has 8 to 63 characters');
  });

  test('Apply is disabled', async () => {
    await expectDisabled('Apply');
  });
});
