import { DEFAULT_PORT } from '../../src/model/address';
import { type Device, type Dialogs, type Network } from '../../src/services';
import { openSettings } from './permission';

const LOOPBACK = '127.0.0.1';
const STAND_IN_COUNT = 3;

export const dialogs: Dialogs = {
  confirm: async ({ title, message }) => confirm(`${title}\n\n${message}`),
};

/** The preview's "Wi-Fi" is the stand-ins on this computer. A search goes nowhere else. */
export const network: Network = {
  wifiAddress: async () => LOOPBACK,
  addressesToSearch: async () =>
    Array.from({ length: STAND_IN_COUNT }, (_, index) => ({
      host: LOOPBACK,
      port: DEFAULT_PORT + index,
    })),
};

export const device: Device = {
  newId: () => crypto.randomUUID(),
  hapticTick: () => console.info('A phone would give a haptic tick now.'),
  setKeepAwake: (isAwake) =>
    console.info(`A phone would ${isAwake ? 'stay awake' : 'sleep as usual'} now.`),
  openSettings,
};
