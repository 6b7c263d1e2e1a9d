import { runAllSteps } from './runAllSteps.js';

// A match holds two avatars, so a page takes up to 8 MB.
const PAGE_SIZE = 100;

async function* generateSteps(query, processSnapshot) {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    for (const snapshot of docs) yield () => processSnapshot(snapshot);
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/**
 * Calls `processSnapshot` for each result of `query`, holding one page in memory. Failures are
 * thrown at the end, so that one document cannot block the later ones.
 */
export function processQueryResults(query, processSnapshot) {
  return runAllSteps(generateSteps(query, processSnapshot));
}
