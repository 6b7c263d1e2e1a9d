// Exports the production bundles for both platforms, and fails if one contains a file from dev/ or
// tests/ or exceeds the size budget.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = '.output/bundles';
const MAX_BUNDLE_BYTES = 6_000_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

// The bundles are only inspected, so the example settings suffice.
process.loadEnvFile('.env.example');
execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  const forbiddenSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));

  console.log(`${platform}: ${byteCount} of ${MAX_BUNDLE_BYTES} bytes, ${sources.length} modules`);
  if (!sources.includes('/App.js')) throw new Error(`${platform} source map does not list /App.js`);
  if (forbiddenSources.length > 0) {
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
}
