import { seedEmulators } from '../../dev/seed/seedEmulators.mjs';

// The first bundle can take minutes, which would otherwise count toward the first test's timeout.
async function buildBundle(baseUrl) {
  const html = await (await fetch(baseUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}

export default async function prepareBrowserTests(config) {
  await Promise.all([seedEmulators(), buildBundle(config.projects[0].use.baseURL)]);
}
