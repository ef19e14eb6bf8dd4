import { getIpAddressAsync } from 'expo-network';

import { neighboursOf } from '../model/address';
import { type Network } from '../services';

/** No address at all, or one that the phone gave itself because no router did. */
const NOT_ON_A_NETWORK = /^(0\.0\.0\.0$|169\.254\.)/;

// The address decides, not the network type: Android reports mobile data while on a Wi-Fi that has
// no internet.
async function wifiAddress(): Promise<string | null> {
  const address = await getIpAddressAsync();
  return NOT_ON_A_NETWORK.test(address) ? null : address;
}

export const network: Network = {
  wifiAddress,
  async addressesToSearch() {
    const address = await wifiAddress();
    return address === null ? [] : neighboursOf(address);
  },
};
