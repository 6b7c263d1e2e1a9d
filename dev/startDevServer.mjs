// Runs inside runWithEmulators.mjs: seeds the emulators, starts the simulated partner and serves the
// dev entry.
import { spawn } from 'node:child_process';
import { HOST, PORTS } from './emulatorSettings.js';
import { seedEmulators } from './seed/seedEmulators.mjs';
import { answerSearches } from './simulatedPartner/answerSearches.mjs';

const isLoopback = HOST === '127.0.0.1';

await seedEmulators();
answerSearches();

console.log(`
Focus Buddy Do is starting. Stop it with Ctrl+C.
Open http://${isLoopback ? 'localhost' : HOST}:${PORTS.metro} and choose "Continue with Google" for the test accounts.
Search for a buddy on the topic Study to meet a simulated partner.
`);

const expoArguments = [
  'start',
  'dev',
  isLoopback ? '--localhost' : '--lan',
  `--port=${PORTS.metro}`,
];
spawn('expo', expoArguments, { stdio: 'inherit' }).on('exit', (exitCode) => process.exit(exitCode));
