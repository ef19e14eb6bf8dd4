import { execFileSync } from 'node:child_process';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

function readOutputOf(program, ...args) {
  const output = execFileSync(process.execPath, [require.resolve(program), ...args, '--json'], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** What `expo prebuild` would write for each phone. It leaves out the libraries' own manifests. */
export function generatedConfig() {
  return readOutputOf('expo/bin/cli', 'config', '--type', 'introspect')._internal.modResults;
}

/** The name and folder of each package with native code, those that other packages bring included. */
export function linkedPackages() {
  const link = (command) => readOutputOf('expo/bin/autolinking', command, '--platform', 'android');
  const packages = { ...link('search'), ...link('react-native-config').dependencies };
  return Object.entries(packages).map(([name, found]) => ({
    name,
    folder: found.root ?? found.path,
  }));
}
