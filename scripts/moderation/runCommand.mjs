import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getServerContext } from '../../functions/runtime.js';

/**
 * Prints the result of `execute(context, options)` for the Firebase project named by `--project`,
 * using Application Default Credentials. Each of `optionNames` is a further required id option.
 */
export async function runCommand({ commandName, optionNames = [], execute }) {
  const requiredNames = ['project', ...optionNames];
  const options = Object.fromEntries(requiredNames.map((name) => [name, { type: 'string' }]));
  try {
    const { values } = parseArgs({ options });
    if (!requiredNames.every((name) => values[name])) {
      const synopsis = requiredNames.map((name) => `--${name} <id>`).join(' ');
      throw new Error(`Usage: node scripts/${commandName}.mjs ${synopsis}`);
    }
    initializeApp({ projectId: values.project });
    console.log(await execute(getServerContext(), values));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
