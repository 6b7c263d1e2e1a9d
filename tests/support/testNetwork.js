// Intercepts the Firebase SDK's requests to the emulators, so that a test can make them fail.
import { PORTS } from '../../dev/emulatorSettings';
import { closeChannels, sendChannelRequest } from './listenChannels';

const nodeFetch = globalThis.fetch;
const controllersByService = new Map();
const channelRequests = [];
let isTokenExpired = false;

// Returns null for the requests of test helpers, which stay connected: only the app uses Firestore's
// channel, and only the SDK passes `credentials` to a callable.
function getAppService(resource, options) {
  const url = resource.url ?? String(resource);
  if (url.includes('/channel?')) return 'firestore';
  if (url.includes(`:${PORTS.functions}/`) && 'credentials' in options) return 'functions';
  if (url.includes('/v1/token?')) return 'tokenRefresh';
  return null;
}

/** Makes `firestore` or `functions` reachable or not. Disconnecting aborts its open requests. */
export function setServiceReachable(service, isReachable) {
  const controller = controllersByService.get(service);
  if (!isReachable) {
    controller.abort();
  } else if (!controller || controller.signal.aborted) {
    controllersByService.set(service, new AbortController());
  }
}

/**
 * Makes the callables refuse the app as unauthenticated until it refreshes its ID token. The
 * Functions emulator does not check expiry, so the token is withheld from it instead.
 */
export function expireIdToken() {
  isTokenExpired = true;
}

/** Removes the app's listeners from the emulator. Firestore must already be unreachable. */
export async function releaseListeners() {
  await Promise.allSettled(channelRequests.splice(0));
  await closeChannels();
}

globalThis.fetch = function fetchThroughTestNetwork(resource, options = {}) {
  const service = getAppService(resource, options);
  const headers = new Headers(options.headers ?? resource.headers);
  // On a busy machine, an emulator can close an idle connection just as it is reused.
  headers.set('Connection', 'close');
  if (service === 'tokenRefresh') isTokenExpired = false;
  if (service === 'functions' && isTokenExpired) headers.delete('Authorization');
  const { signal } = controllersByService.get(service) ?? options;
  if (resource.url?.includes('/Listen/channel?')) {
    // A channel has to stay open until releaseListeners.
    if (resource.url.includes('TYPE=terminate')) return Promise.resolve(new Response(''));
    if (resource.method === 'POST' && !signal.aborted) {
      channelRequests.push(sendChannelRequest(resource, headers));
      return channelRequests.at(-1);
    }
  }
  return nodeFetch(resource, { ...options, headers, signal });
};
