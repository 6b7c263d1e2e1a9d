// Sits between the app's Firebase SDK and the emulators, so that a test can cut a connection.
import { PORTS } from '../../dev/emulatorSettings';

const nodeFetch = globalThis.fetch;
const controllersByService = new Map();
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

function removeToken({ headers: { Authorization, ...headers }, ...options }) {
  return { ...options, headers };
}

globalThis.fetch = function fetchThroughTestNetwork(resource, options = {}) {
  const service = getAppService(resource, options);
  if (service === 'tokenRefresh') isTokenExpired = false;
  const sentOptions = service === 'functions' && isTokenExpired ? removeToken(options) : options;
  const controller = controllersByService.get(service);
  return nodeFetch(resource, controller ? { ...sentOptions, signal: controller.signal } : options);
};
