import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../..');

// Metro caches inlined EXPO_PUBLIC_ values under TMPDIR. A real build must not reuse the test's.
const CACHE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules/.cache/bundle-tests');

/** Runs the Expo CLI offline on the production project, and returns its standard output. */
export function runExpo(cliArguments) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: join(REPOSITORY_DIRECTORY, 'mobile'),
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.pheri.test',
      TMPDIR: CACHE_DIRECTORY,
    },
  });
}
