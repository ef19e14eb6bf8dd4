import fs from 'node:fs';
import path from 'node:path';

import sdkRanges from 'expo/bundledNativeModules.json';

import { dependencies, devDependencies } from '../../package.json';
import { linkedPackages } from './generated';

const declared = { ...dependencies, ...devDependencies };

function majorAndMinor(versionOrRange) {
  return /\d+\.\d+/.exec(versionOrRange)[0];
}

// `npm ci` refuses a lock file whose versions are outside the declared ranges.
test.each(Object.keys(declared).filter((name) => name in sdkRanges))(
  '%s is declared at the version that the SDK asks for',
  (name) => {
    expect(declared[name]).toBe(sdkRanges[name]);
  },
);

test.each(linkedPackages().filter(({ name }) => name in sdkRanges && !(name in declared)))(
  '$name, which another package brings, is of the release that the SDK asks for',
  ({ name, folder }) => {
    const { version } = JSON.parse(fs.readFileSync(path.join(folder, 'package.json'), 'utf8'));

    expect(majorAndMinor(version)).toBe(majorAndMinor(sdkRanges[name]));
  },
);
