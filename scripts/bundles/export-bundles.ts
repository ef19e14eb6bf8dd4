import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const metadataFile = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapFile = z.object({ sources: z.array(z.string()) });

/** `modules` are paths from the project's root. */
export type Bundle = { platform: string; bytes: number; modules: string[] };

/** Builds the release bundles for both phones, as Hermes bytecode. */
export function exportBundles(): Bundle[] {
  const folder = mkdtempSync(path.join(tmpdir(), 'signage-remote-bundles-'));
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(folder, file), 'utf8'));
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  try {
    execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', folder, ...bytecode], {
      cwd: PROJECT_ROOT,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const { fileMetadata } = metadataFile.parse(readJson('metadata.json'));
    return Object.entries(fileMetadata).map(([platform, { bundle }]) => ({
      platform,
      bytes: statSync(path.join(folder, bundle)).size,
      modules: sourceMapFile
        .parse(readJson(`${bundle}.map`))
        .sources.map((source) => source.replace(PROJECT_ROOT, '').replace(/^\//, '')),
    }));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
