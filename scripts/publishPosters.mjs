// Publishes posters/ to a Firebase project with Application Default Credentials.
// With --check, validates and renders the catalogue without connecting to a project.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getServerContext } from '../functions/runtime.js';
import { loadCatalogue } from './posterCatalogue/loadCatalogue.mjs';
import { publishCatalogue } from './posterCatalogue/publishCatalogue.mjs';

const USAGE =
  'Usage: node scripts/publishPosters.mjs (--project <id> | --check) [--directory <path>]';

const OPTIONS = {
  project: { type: 'string' },
  check: { type: 'boolean' },
  directory: { type: 'string', default: fileURLToPath(new URL('../posters', import.meta.url)) },
};

async function runCommand({ project, check, directory }) {
  if (check) {
    const posters = await loadCatalogue(directory);
    return `The catalogue is valid: ${posters.length} posters`;
  }
  if (!project) throw new Error(USAGE);

  initializeApp({ projectId: project });
  const { writtenIds, unchangedIds, retiredIds } = await publishCatalogue(
    getServerContext(),
    directory,
  );
  return `${project}: ${writtenIds.length} written, ${unchangedIds.length} unchanged, ${retiredIds.length} retired`;
}

try {
  console.log(await runCommand(parseArgs({ options: OPTIONS }).values));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
