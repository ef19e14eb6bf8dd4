import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { DEFAULT_PORT } from '../../src/model/address';
import { DEFAULT_QUIRKS, type Quirks } from '../fake/quirks';
import { samplePlayers } from './sample-players';
import { startStandIn } from './stand-in';

const LOOPBACK = '127.0.0.1';

/** Reads settings like `videoLoops=true`. */
function readQuirks(settings: string[]): Partial<Quirks> {
  const defaults: Record<string, unknown> = DEFAULT_QUIRKS;
  return Object.fromEntries(
    settings.map((setting) => {
      const [, name = '', text = 'null'] = /^(\w+)=(true|false|0|[1-9]\d*)$/.exec(setting) ?? [];
      const value: unknown = JSON.parse(text);
      if (typeof value === typeof defaults[name]) return [name, value];
      const known = Object.entries(defaults).map((entry) => `  ${entry.join('=')}`);
      throw new Error(
        `Cannot read the quirk "${setting}". These exist, with their defaults:\n${known.join('\n')}`,
      );
    }),
  );
}

function lanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

async function main(): Promise<void> {
  const { lan, port, quirk } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      port: { type: 'string', default: String(DEFAULT_PORT) },
      quirk: { type: 'string', multiple: true, default: [] },
    },
  }).values;

  console.log('Stand-in players, each with the login pi / pi:');
  for (const [index, { player, about }] of samplePlayers(readQuirks(quirk)).entries()) {
    const standIn = await startStandIn(player, Number(port) + index, lan ? '0.0.0.0' : LOOPBACK);
    console.log(
      `  ${LOOPBACK}:${standIn.port}   TV: http://${LOOPBACK}:${standIn.port}/tv   (${about})`,
    );
  }
  if (lan) console.log(`From a phone, use ${lanAddresses().join(' or ')} with the same ports.`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
