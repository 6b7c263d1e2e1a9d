import { GrpcStatus } from 'firebase-admin/firestore';
import { catchErrorCode } from '../../support/catchErrorCode';
import { setUpTestServer } from '../../support/testServer';
import { createUserDevice } from './mutationDevice';
import { createPartners } from './testPartners';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();

it('refuses a batch that fails on inconsistent data with batchFailed', async () => {
  const { alice, matchId, taskId } = await createPartners(server);
  await server.db.doc(`matches/${matchId}`).delete();

  expect(await catchErrorCode(alice.completeTask(taskId))).toBe('batchFailed');
});

it.each([
  ['The service is unavailable.', GrpcStatus.UNAVAILABLE],
  ['Transaction is invalid or closed.', GrpcStatus.INVALID_ARGUMENT],
])('rethrows the transient error "%s"', async (message, code) => {
  const device = await createUserDevice(server);
  const error = Object.assign(new Error(message), { code });
  jest.spyOn(server.db, 'runTransaction').mockRejectedValue(error);

  await expect(device.createList()).rejects.toBe(error);
});
