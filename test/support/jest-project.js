const path = require('node:path');

const SOURCE_FILES = '\\.[jt]sx?$';
/** Packages that are published as ES modules, or with JSX or types in them. */
const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@op-engineering',
  'sonner-native',
  'pretty-bytes',
  'p-limit',
  'yocto-queue',
];

const common = {
  rootDir: path.resolve(__dirname, '../..'),
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // Tests move the clock, while the sockets to the stand-in go on working.
  fakeTimers: {
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'hrtime'],
  },
};

function babel(caller) {
  const plugins = [require.resolve('./babel-require-context')];
  return [
    'babel-jest',
    { presets: [require.resolve('expo/internal/babel-preset')], plugins, caller },
  ];
}

function phoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...common,
    transform: {
      ...preset.transform,
      [SOURCE_FILES]: babel(preset.transform[SOURCE_FILES][1].caller),
    },
    resolver: 'react-native-worklets/jest/resolver',
    // Metro builds this package from its source, the only form in which its worklets are found.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: [
      // `kill` in app.tsx takes the app down, after cutting its requests.
      '@testing-library/react-native/dont-cleanup-after-each',
      '<rootDir>/test/support/node-globals.ts',
      '<rootDir>/test/support/native-mocks.ts',
      '<rootDir>/test/support/quiet-console.ts',
    ],
  };
}

function logicProject() {
  return {
    ...common,
    displayName: 'logic',
    transform: { [SOURCE_FILES]: babel({ name: 'metro', bundler: 'jest', platform: 'ios' }) },
  };
}

module.exports = { phoneProject, logicProject };
