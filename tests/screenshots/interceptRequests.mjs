// Keeps the app in its busy, loading, empty and error states by changing the page's own requests.
const LISTEN_URL_PATTERN = /\/Listen\/channel/;
const UNUSED_TARGET_ID_OFFSET = 1_000_000;

/** Suspends the next call of `functionName`, and returns the functions that settle it. */
export async function suspendCall(page, functionName) {
  let resolveRoute;
  const pendingRoute = new Promise((resolve) => (resolveRoute = resolve));
  await page.route(`**/${functionName}`, resolveRoute, { times: 1 });
  return {
    resumeCall: async () => (await pendingRoute).continue(),
    abortCall: async () => (await pendingRoute).abort(),
  };
}

/** `modifyTarget` mutates the Listen target of each new query on `collectionId`. */
function interceptQueries(page, collectionId, modifyTarget) {
  return page.route(LISTEN_URL_PATTERN, (route) => {
    const form = new URLSearchParams(route.request().postData() ?? '');
    const entries = [...form].filter(([, json]) =>
      json.includes(`"collectionId":"${collectionId}"`),
    );
    if (entries.length === 0) return route.fallback();
    for (const [key, json] of entries) {
      const request = JSON.parse(json);
      modifyTarget(request.addTarget);
      form.set(key, JSON.stringify(request));
    }
    return route.fallback({ postData: form.toString() });
  });
}

/** The queries never load, because the SDK ignores the responses for an unknown `targetId`. */
export function suspendQueries(page, collectionId) {
  return interceptQueries(page, collectionId, (target) => {
    target.targetId += UNUSED_TARGET_ID_OFFSET;
  });
}

/** The queries fail, because the security rules deny a collection that they do not name. */
export function failQueries(page, collectionId) {
  return interceptQueries(page, collectionId, ({ query }) => {
    query.structuredQuery.from = [{ collectionId: 'unknownCollection' }];
  });
}

export function omitQueryResults(page, collectionId) {
  return interceptQueries(page, collectionId, ({ query }) => {
    query.structuredQuery.offset = 1000;
  });
}
