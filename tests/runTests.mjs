// Usage: npm test [-- <Jest arguments>]
// Without arguments, each Jest project runs against its own emulators, because the Firestore
// emulator slows down as the tests' documents accumulate.
import { spawnSync } from 'node:child_process';
import jestConfig from '../jest.config.js';

function runJest(jestArguments) {
  return spawnSync('node', ['dev/runWithEmulators.mjs', '--', 'jest', ...jestArguments], {
    stdio: 'inherit',
  });
}

const commandArguments = process.argv.slice(2);
const argumentLists =
  commandArguments.length > 0
    ? [commandArguments]
    : jestConfig.projects.map(({ displayName }) => ['--selectProjects', displayName]);

for (const jestArguments of argumentLists) {
  if (runJest(jestArguments).status !== 0) process.exit(1);
}
