// Release builds carry their JavaScript, so they need no Metro and show no development launcher.
module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' } },
  // The checks import what they need from Detox, and `expect` stays Jest's.
  behavior: { init: { exposeGlobals: false } },
  artifacts: { rootDir: 'artifacts', plugins: { screenshot: 'failing', log: 'failing' } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: '../ios/build/Build/Products/Release-iphonesimulator/SignageRemote.app',
      build: [
        'cd ..',
        'npx expo prebuild --platform ios',
        'xcodebuild -workspace ios/SignageRemote.xcworkspace -scheme SignageRemote -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
      ].join(' && '),
    },
    android: {
      type: 'android.apk',
      binaryPath: '../android/app/build/outputs/apk/release/app-release.apk',
      testBinaryPath:
        '../android/app/build/outputs/apk/androidTest/release/app-release-androidTest.apk',
      build: [
        'cd ..',
        'npx expo prebuild --platform android',
        'cd android',
        './gradlew --init-script ../e2e/android/detox.gradle :app:assembleRelease :app:assembleAndroidTest',
      ].join(' && '),
    },
  },
  devices: {
    simulator: {
      type: 'ios.simulator',
      device: { type: process.env.E2E_SIMULATOR ?? 'iPhone 17' },
    },
    emulator: { type: 'android.emulator', device: { avdName: process.env.E2E_AVD ?? 'Pixel_9' } },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};
