// Queries over the trace that runHistory returns.

export const listStates = (trace) => trace.calls.map(({ stateAfter }) => stateAfter);
export const listResults = (trace) => trace.calls.flatMap(({ response }) => response.results ?? []);

/** Returns each call with the mutations that it accepted for the first time, and those it replayed. */
export function classifyCalls(trace) {
  const acceptedIds = new Set();
  return trace.calls.map((call) => {
    const { mutations = [] } = call.payload;
    const replayedMutations = mutations.filter(({ id }) => acceptedIds.has(id));
    const newMutations = mutations.filter(
      ({ id }, index) => !acceptedIds.has(id) && call.response.results[index].status !== 'rejected',
    );
    newMutations.forEach(({ id }) => acceptedIds.add(id));
    return { ...call, newMutations, replayedMutations };
  });
}

const hasTask = (trace, isMatch) => listStates(trace).some(({ tasks }) => tasks.some(isMatch));

function hasLedgerEntry({ finalState }, reason) {
  return finalState.blockLedger.some((entry) => entry.reason === reason);
}

function isRedirected({ payload, response }) {
  return response.results?.some(
    ({ document }, index) => document && document.id !== payload.mutations[index].targetId,
  );
}

function isTaskRestored({ stateBefore, stateAfter }) {
  const deletedIds = stateBefore.tasks.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
  return stateAfter.tasks.some(({ id, deletedAt }) => !deletedAt && deletedIds.includes(id));
}

/** The cases without which the invariants would hold trivially. */
export const CASE_DETECTORS = {
  'a completion past the daily cap': (trace) =>
    hasTask(trace, (task) => task.done && !task.rewarded),
  'a debited reward': (trace) => hasLedgerEntry(trace, 'task_undone'),
  'a purchase': (trace) => hasLedgerEntry(trace, 'tile_spent'),
  'a reopened task that keeps its reward': (trace) =>
    hasTask(trace, (task) => !task.done && task.rewarded),
  'an edit that arrives after a split': (trace) => trace.calls.some(isRedirected),
  'a replay': (trace) => classifyCalls(trace).some((call) => call.replayedMutations.length > 0),
  'an Undo of a synced deletion': (trace) => trace.calls.some(isTaskRestored),
  'a superseded edit': (trace) => listResults(trace).some(({ status }) => status === 'superseded'),
  'an edit shown as refused': (trace) =>
    trace.devices.some(({ refusedEdits }) => refusedEdits.length > 0),
};
