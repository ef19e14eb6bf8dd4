import { type WifiConfig } from '../../src/model/wifi';
import { FakeDisk } from './fake-disk';
import { FakeTv } from './fake-tv';
import { DEFAULT_QUIRKS, type Quirks } from './quirks';

/** A player held in memory. Any field can be changed while it runs. */
export type FakePlayer = {
  quirks: Quirks;
  disk: FakeDisk;
  tv: FakeTv;
  username: string;
  password: string;
  serial: string | null;
  version: string;
  wifi: WifiConfig;
  nearbyNetworks: string[];
};

export function createFakePlayer(
  serial: string | null,
  changedQuirks: Partial<Quirks> = {},
): FakePlayer {
  const quirks = { ...DEFAULT_QUIRKS, ...changedQuirks };
  const disk = new FakeDisk(quirks);
  return {
    quirks,
    disk,
    tv: new FakeTv(disk, quirks),
    username: 'pi',
    password: 'pi',
    serial,
    version: '2.x',
    wifi: { ssid: 'Shop', security: 'wpa', passphrase: 'stand-in passphrase' },
    nearbyNetworks: ['Shop', 'Back office', 'Guests'],
  };
}
