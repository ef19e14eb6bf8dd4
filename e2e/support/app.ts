import { execFileSync } from 'node:child_process';

import { device } from 'detox';

import appConfig from '../../app.json';

export function isIos() {
  return device.getPlatform() === 'ios';
}

export async function launchFreshInstall({ isCameraAllowed = true } = {}) {
  await device.uninstallApp();
  await device.installApp();
  if (!isIos() && !isCameraAllowed) denyAndroidCamera();
  const permissions = { camera: isCameraAllowed ? 'YES' : 'NO', photos: 'YES' };
  await relaunch(isIos() ? { permissions } : {});
}

export async function relaunch(options = {}) {
  await device.launchApp({ ...options, newInstance: true });
  // Detox would wait for the very replies that some checks hold back.
  await device.setURLBlacklist(['.*127\\.0\\.0\\.1.*']);
}

/** Detox installs with every permission granted. `user-fixed` keeps the system from asking again. */
function denyAndroidCamera() {
  const camera = [appConfig.expo.android.package, 'android.permission.CAMERA'];
  const packageManager = ['-s', device.id, 'shell', 'pm'];
  execFileSync('adb', [...packageManager, 'revoke', ...camera]);
  execFileSync('adb', [...packageManager, 'set-permission-flags', ...camera, 'user-fixed']);
}
