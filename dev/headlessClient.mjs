import { randomUUID } from 'node:crypto';
import { HOST, PORTS, PROJECT_ID } from './emulatorSettings.js';
import { createFakeIdToken } from './testAccounts.mjs';

const SIGN_IN_URL = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=emulator`;
const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    // On a busy machine, an emulator can close an idle connection just as it is reused.
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  const { error, ...responseBody } = await response.json();
  if (error) throw Object.assign(new Error(error.message), error);
  return responseBody;
}

/** Calls a callable over HTTP. A refusal rejects with its `status` and `details`. */
export async function callEmulatedFunction(name, data, idToken) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return (await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers)).result;
}

/** Returns the applyMutations payload for `edits` (`{type, targetId, fields}`) made at `nowMs`. */
export function createMutationsPayload({ userId, deviceId, edits, nowMs }) {
  const mutations = edits.map((edit) => ({
    id: randomUUID(),
    updatedAt: nowMs,
    fields: {},
    ...edit,
  }));
  return { userId, deviceId, sentAt: nowMs, mutations };
}

/** Signs `googleAccount` (`{sub, name}`) in and returns a device without a screen. */
export async function createHeadlessClient(googleAccount) {
  const postBody = new URLSearchParams({
    providerId: 'google.com',
    id_token: createFakeIdToken(googleAccount),
  });
  const { localId: userId, idToken } = await postJson(SIGN_IN_URL, {
    requestUri: 'http://localhost',
    postBody: postBody.toString(),
    returnSecureToken: true,
  });
  const deviceId = randomUUID();
  const callFunction = (name, data = {}) => callEmulatedFunction(name, data, idToken);

  /** Resolves to the target's document, or rejects if the server rejects the mutation. */
  async function applyMutation(type, targetId, fields = {}) {
    const edits = [{ type, targetId, fields }];
    const payload = createMutationsPayload({ userId, deviceId, edits, nowMs: Date.now() });
    const [result] = (await callFunction('applyMutations', payload)).results;
    if (result.status === 'rejected') throw new Error(`${type} was rejected: ${result.errorCode}`);
    return result.document;
  }

  return {
    userId,
    googleAccount,
    callFunction,
    applyMutation,
    createList: (name) => applyMutation('createList', randomUUID(), { name }),
    createTask: (fields) => applyMutation('createTask', randomUUID(), fields),
  };
}
