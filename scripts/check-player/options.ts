import { parseArgs } from 'node:util';

import { DEFAULT_PORT, readAddress, readPort } from '../../src/model/address';
import { type Login } from '../../src/model/player';

const FACTORY_LOGIN = 'pi';

export const USAGE = `Usage: npm run check-player -- <IPv4 address>[:port] [--username <name>] [--try-play]

  --username  The default is ${FACTORY_LOGIN}. The password is read from PLAYER_PASSWORD, with the same default.
  --try-play  Also takes over the TV for a few minutes, then hands it back. Stay where you can see it.`;

export type Options = { login: Login; shouldPlay: boolean };

/** Null when the arguments do not fit the usage. */
export function readOptions(args: string[], password: string = FACTORY_LOGIN): Options | null {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        username: { type: 'string', default: FACTORY_LOGIN },
        'try-play': { type: 'boolean', default: false },
      },
    });
    const address = readAddress(positionals[0] ?? '');
    const port = readPort(address?.port ?? String(DEFAULT_PORT));
    if (address === null || port === null || positionals.length > 1) return null;
    const login = { host: address.host, port, username: values.username, password };
    return { login, shouldPlay: values['try-play'] };
  } catch {
    // The error quotes the unknown argument, which may be a password.
    return null;
  }
}
