// Usage: node dev/runWithEmulators.mjs [--logs] [--extra-functions <directory>] -- <command> [arguments]
// Starts the Auth, Firestore and Functions emulators, runs the command and stops them.
import { spawn } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { quote } from 'shell-quote';
import { HOST, PORT_OFFSET, PROJECT_ID } from './emulatorSettings.js';
import { LOCAL_ENVIRONMENT } from './localEnvironment.js';

const { values: options, positionals: command } = parseArgs({
  options: { logs: { type: 'boolean' }, 'extra-functions': { type: 'string' } },
  allowPositionals: true,
});
const extraFunctionsDirectory = options['extra-functions'];

/** Writes a copy of firebase.json with HOST and PORT_OFFSET applied, and returns its path. */
function writeEmulatorConfig() {
  const config = JSON.parse(readFileSync('firebase.json', 'utf8'), (key, value) => {
    if (key === 'host') return HOST;
    if (key === 'port' || key === 'websocketPort') return value + PORT_OFFSET;
    return value;
  });
  if (extraFunctionsDirectory) {
    const extraFunctions = {
      ...config.functions,
      codebase: 'extra',
      source: extraFunctionsDirectory,
    };
    config.functions = [config.functions, extraFunctions];
  }
  const configPath = `firebase.offset-${PORT_OFFSET}.json`;
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

const firebaseProcess = spawn(
  'firebase',
  [
    'emulators:exec',
    '--only=auth,firestore,functions',
    `--log-verbosity=${options.logs ? 'QUIET' : 'SILENT'}`,
    `--project=${PROJECT_ID}`,
    `--config=${writeEmulatorConfig()}`,
    quote(command),
  ],
  { stdio: 'inherit', env: { ...process.env, ...LOCAL_ENVIRONMENT } },
);

// The terminal also sends SIGINT to the Firebase CLI, which needs time to stop the emulators.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => firebaseProcess.kill());

firebaseProcess.on('error', (error) => {
  console.error(`Cannot start the Firebase CLI, which must be on PATH: ${error.message}`);
  process.exit(1);
});
firebaseProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
