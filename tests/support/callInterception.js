/** Delays the device's calls of `functionName` until `releaseCalls`, and records their payloads. */
export function deferCalls({ services: { backend } }, functionName) {
  const { callFunction } = backend;
  const deferredCalls = { payloads: [] };
  const released = new Promise((resolve) => {
    deferredCalls.releaseCalls = resolve;
  });
  jest.spyOn(backend, 'callFunction').mockImplementation(async (name, payload) => {
    if (name === functionName) {
      deferredCalls.payloads.push(payload);
      await released;
    }
    return callFunction(name, payload);
  });
  return deferredCalls;
}

/** Lets the device's next call reach the server, then fails it as if the response were lost. */
export function dropNextResponse({ services: { backend } }) {
  const { callFunction } = backend;
  return jest.spyOn(backend, 'callFunction').mockImplementationOnce(async (name, payload) => {
    await callFunction(name, payload);
    throw new Error(`The response of ${name} was dropped`);
  });
}

/** Passes each snapshot of a later listener on `path` to `handleSnapshot(snapshot, {onChange, onError})`. */
export function interceptSnapshots({ services: { backend } }, path, handleSnapshot) {
  const { subscribeToQuery } = backend;
  return jest.spyOn(backend, 'subscribeToQuery').mockImplementation((query, onChange, onError) => {
    const interceptSnapshot = (snapshot) => handleSnapshot(snapshot, { onChange, onError });
    return subscribeToQuery(query, query.path === path ? interceptSnapshot : onChange, onError);
  });
}
