import { applyMutations } from '../../functions/handlers/mutations/applyMutations';

const OPERATORS = {
  '==': (actual, operand) => actual === operand,
  '>': (actual, operand) => actual > operand,
  'array-contains': (actual, operand) => actual.includes(operand),
};

function matchesQuery(document, query) {
  return query.where.every(([field, operator, value]) =>
    OPERATORS[operator](document[field], value),
  );
}

/**
 * Returns one device's `backend`. `network` selects the fault of its requests, and its listeners
 * receive snapshots only on `deliverSnapshots`, so that a history runs the same way each time.
 */
export function createSimulatedBackend({ server, user, onResponseDelayed }) {
  const listeners = new Set();
  const backend = { network: 'offline', callFunction, subscribeToQuery, deliverSnapshots };

  async function sendMutations(payload) {
    const response = await server.callHandler(applyMutations, user, payload);
    if (backend.network === 'repeatedRequest') {
      return server.callHandler(applyMutations, user, payload);
    }
    if (backend.network === 'droppedResponse') throw new Error('The response was dropped');
    if (backend.network === 'lateResponse') {
      await onResponseDelayed();
      deliverSnapshots();
    }
    return response;
  }

  async function callFunction(name, payload) {
    if (backend.network === 'offline') throw new Error(`${name} is unreachable`);
    const response = name === 'applyMutations' ? await sendMutations(payload) : {};
    return { ...response, serverTimeMs: server.clock.now() };
  }

  function subscribeToQuery(query, onSnapshot) {
    const listener = { query, onSnapshot, deliveredJsonById: new Map() };
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function deliverSnapshots() {
    for (const { query, onSnapshot, deliveredJsonById } of listeners) {
      const changedDocuments = server.state[query.path]
        .filter((document) => matchesQuery(document, query))
        .filter((document) => deliveredJsonById.get(document.id) !== JSON.stringify(document));
      for (const document of changedDocuments) {
        deliveredJsonById.set(document.id, JSON.stringify(document));
      }
      onSnapshot({ changedDocuments, removedIds: [], isFromCache: false });
    }
  }

  return backend;
}
