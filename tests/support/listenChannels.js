// The Firestore emulator keeps evaluating the queries of a channel that ends without removing them.
// After a few hundred tests a write would take seconds, so they are removed on the app's behalf.
import { URL, URLSearchParams } from 'node:url';

const nodeFetch = globalThis.fetch;
const channelsById = new Map();

async function postForm(url, body) {
  const headers = { Connection: 'close', 'Content-Type': 'application/x-www-form-urlencoded' };
  await (await nodeFetch(url.href, { method: 'POST', headers, body })).text();
}

/** Sends one of the SDK's requests on a Listen channel, and records the targets that it changes. */
export async function sendChannelRequest(request, headers) {
  const url = new URL(request.url);
  const body = await request.clone().text();
  const response = await nodeFetch(request, { headers });
  // The request that opens a channel receives its id in the response.
  const channelId =
    url.searchParams.get('SID') ?? (await response.clone().text()).match(/"c","(.+?)"/)[1];
  url.searchParams.set('SID', channelId);

  const form = new URLSearchParams(body);
  const targetIds = channelsById.get(channelId)?.targetIds ?? new Set();
  const messageCount = Number(form.get('count'));
  for (let index = 0; index < messageCount; index += 1) {
    const { addTarget, removeTarget } = JSON.parse(form.get(`req${index}___data__`));
    if (addTarget) targetIds.add(addTarget.targetId);
    else targetIds.delete(removeTarget);
  }
  channelsById.set(channelId, {
    url,
    targetIds,
    nextOffset: Number(form.get('ofs')) + messageCount,
  });
  return response;
}

async function closeChannel({ url, targetIds, nextOffset }) {
  const database = url.searchParams.get('database');
  const form = new URLSearchParams({ count: targetIds.size, ofs: nextOffset });
  [...targetIds].forEach((removeTarget, index) => {
    form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  });
  url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
  url.searchParams.set('AID', url.searchParams.get('AID') ?? 0);
  if (targetIds.size > 0) await postForm(url, form.toString());
  url.searchParams.set('TYPE', 'terminate');
  await postForm(url, '');
}

export async function closeChannels() {
  const channels = [...channelsById.values()];
  channelsById.clear();
  await Promise.all(channels.map(closeChannel));
}
