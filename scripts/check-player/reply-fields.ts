import { z } from 'zod';

import { parseJson } from '../../src/player/http/fields';

const envelope = z.object({ data: z.unknown() });

/** Lines like "data.wifi.ssid: string". No value is shown, since any of them could be a secret. */
export function fieldsOf(body: string): string[] {
  const typesByPath = new Map<string, Set<string>>();

  function note(path: string, type: string): void {
    typesByPath.set(path, (typesByPath.get(path) ?? new Set<string>()).add(type));
  }

  function visit(path: string, value: unknown): void {
    if (value === null) return note(path, 'null');
    if (typeof value !== 'object') return note(path, typeof value);
    const isList = Array.isArray(value);
    const entries = Object.entries(value);
    if (entries.length === 0) note(path, isList ? 'empty list' : 'empty object');
    for (const [key, inner] of entries) visit(isList ? `${path}[]` : `${path}.${key}`, inner);
  }

  const { data } = envelope.safeParse(parseJson(body)).data ?? {};
  if (data !== undefined) visit('data', data);
  return [...typesByPath].map(([path, types]) => `${path}: ${[...types].join(' | ')}`);
}
