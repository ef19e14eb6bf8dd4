import { type Secrets } from '../src/services';

export function secretsIn(vault: Map<string, string>): Secrets {
  return {
    get: (key) => vault.get(key) ?? null,
    set: async (key, value) => void vault.set(key, value),
    remove: async (key) => void vault.delete(key),
  };
}
