import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { type Device } from '../services';

const KEEP_AWAKE_TAG = 'uploads';

export const device: Device = {
  newId: randomUUID,
  hapticTick: () => void impactAsync(ImpactFeedbackStyle.Light),
  setKeepAwake(isAwake) {
    void (isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG));
  },
  openSettings: () => void Linking.openSettings(),
};
