// Sits between the app's Firebase SDK and the emulators, so that a test can cut a connection.
import { PORTS } from '../../dev/emulatorSettings';

const nodeFetch = globalThis.fetch;
const controllersByService = new Map();

// The SDK passes a Request to Firestore's stream and `method` with `signal` or `credentials` to a
// callable. Test helpers use neither, and stay connected.
function getAppService(resource, options) {
  const url = resource.url ?? String(resource);
  if (url.includes('/channel?')) return 'firestore';
  if (url.includes(`:${PORTS.functions}/`) && 'credentials' in options) return 'functions';
  return null;
}

/** Makes `firestore` or `functions` reachable or not. Disconnecting aborts its open requests. */
export function setServiceReachable(service, isReachable) {
  if (!isReachable) controllersByService.get(service).abort();
  else if (controllersByService.get(service)?.signal.aborted !== false)
    controllersByService.set(service, new AbortController());
}

globalThis.fetch = function fetchThroughTestNetwork(resource, options = {}) {
  const controller = controllersByService.get(getAppService(resource, options));
  return nodeFetch(resource, controller ? { ...options, signal: controller.signal } : options);
};
