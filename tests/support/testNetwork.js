// Sits between the app's Firebase SDK and the emulators, so that a test can cut a connection.
import { URL as NodeUrl } from 'node:url';
import { PORTS } from '../../dev/emulatorSettings';

const nodeFetch = globalThis.fetch;
const controllersByService = new Map();
const openChannelUrls = new Set();
let isTokenExpired = false;

// The SDK passes a Request to Firestore's stream and `method` with `signal` or `credentials` to a
// callable. Test helpers use neither, and stay connected.
function getAppService(resource, options) {
  const url = resource.url ?? String(resource);
  if (url.includes('/channel?')) return 'firestore';
  if (url.includes(`:${PORTS.functions}/`) && 'credentials' in options) return 'functions';
  if (url.includes('/v1/token?')) return 'tokenRefresh';
  return null;
}

/** Makes `firestore` or `functions` reachable or not. Disconnecting aborts its open requests. */
export function setServiceReachable(service, isReachable) {
  if (!isReachable) controllersByService.get(service).abort();
  else if (controllersByService.get(service)?.signal.aborted !== false)
    controllersByService.set(service, new AbortController());
}

/**
 * Makes the callables refuse the app as unauthenticated until it refreshes its ID token. The
 * Functions emulator does not check expiry, so the token is withheld from it instead.
 */
export function expireIdToken() {
  isTokenExpired = true;
}

function recordChannel(url) {
  const { origin, pathname, searchParams } = new NodeUrl(url);
  if (searchParams.has('SID'))
    openChannelUrls.add(`${origin}${pathname}?VER=8&SID=${searchParams.get('SID')}`);
}

/** The emulator keeps evaluating the listeners of an aborted channel, which slows every write. */
export async function terminateChannels() {
  const urls = [...openChannelUrls];
  openChannelUrls.clear();
  const options = { method: 'POST', headers: { Connection: 'close' } };
  await Promise.all(
    urls.map(async (url) => (await nodeFetch(`${url}&RID=0&TYPE=terminate`, options)).text()),
  );
}

globalThis.fetch = function fetchThroughTestNetwork(resource, options = {}) {
  const service = getAppService(resource, options);
  const headers = new Headers(options.headers ?? resource.headers);
  // On a busy machine, an emulator can close an idle connection just as it is reused.
  headers.set('Connection', 'close');
  if (service === 'firestore') recordChannel(resource.url);
  if (service === 'tokenRefresh') isTokenExpired = false;
  if (service === 'functions' && isTokenExpired) headers.delete('Authorization');
  const { signal } = controllersByService.get(service) ?? options;
  return nodeFetch(resource, { ...options, headers, signal });
};
