import { randomUUID } from 'node:crypto';
import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { setUpTestServer } from '../../support/testServer';
import { createDevice, createTaskOwner } from '../mutations/mutationDevice';
import { createPartners } from '../mutations/testPartners';
import { createSessionClient, readFocusTime } from './testSessions';

const server = setUpTestServer();

let device;
let taskId;
let session;

beforeEach(async () => {
  ({ device, taskId } = await createTaskOwner(server));
  session = createSessionClient(device, taskId);
});

describe('focus time', () => {
  it('sums the running intervals under the date of the first start', async () => {
    server.clock.setTime('2027-01-13T08:05Z');

    await session.sendStart('2027-01-12T23:40Z');
    await session.sendState('paused', '2027-01-13T00:10Z');
    await session.sendState('running', '2027-01-13T08:00Z');
    await session.sendState('stopped', '2027-01-13T08:05Z');

    expect(await readFocusTime(device)).toEqual({ totalSec: 2100, dateSec: 2100 });
  });

  it('is not recorded before the stop', async () => {
    await session.sendStart('2027-01-12T11:00Z');

    await session.sendState('paused', '2027-01-12T11:10Z');

    expect(await readFocusTime(device)).toEqual({ totalSec: 0, dateSec: 0 });
  });

  it('is recorded once for two stops', async () => {
    await session.sendStart('2027-01-12T11:00Z');
    await session.sendState('stopped', '2027-01-12T11:10Z');

    const { status } = await session.sendState('stopped', '2027-01-12T11:20Z');

    expect(status).toBe('applied');
    expect(await readFocusTime(device)).toEqual({ totalSec: 600, dateSec: 600 });
  });

  it.each([
    ['tombstoned', () => device.sendMutation('deleteTask', taskId)],
    ['not stored', () => server.db.doc(`tasks/${taskId}`).delete()],
  ])('is recorded for a task that is %s', async (_, deleteTask) => {
    await deleteTask();

    await session.sendStart('2027-01-12T11:00Z');
    await session.sendState('stopped', '2027-01-12T11:10Z');

    expect(await readFocusTime(device)).toEqual({ totalSec: 600, dateSec: 600 });
  });
});

describe("the device's timestamp", () => {
  it.each([
    ['is used 30 s before the edit time', '2027-01-12T11:59:30Z', '2027-01-12T11:59:30Z'],
    ['is ignored 31 s before the edit time', '2027-01-12T11:59:29Z', '2027-01-12T12:00:00Z'],
    ['is never in the future', '2027-01-12T12:00:10Z', '2027-01-12T12:00:00Z'],
  ])('%s', async (_, deviceTime, expectedTime) => {
    const fields = { startedAt: Date.parse(deviceTime) };

    const { document } = await session.sendStart('2027-01-12T12:00Z', fields);

    expect(document.startedAt).toBe(Date.parse(expectedTime));
  });

  it('keeps request latency out of a pause', async () => {
    await session.sendStart('2027-01-12T11:00Z');
    const fields = { pausedAt: Date.parse('2027-01-12T11:10:00Z') };

    const { document } = await session.sendState('paused', '2027-01-12T11:10:08Z', fields);

    expect(document.accumulatedSec).toBe(600);
  });

  it('cannot date a change before the previous one', async () => {
    await session.sendStart('2027-01-12T11:00Z');
    await session.sendState('paused', '2027-01-12T11:10Z');

    const { document } = await session.sendState('running', '2027-01-12T11:00Z');

    expect(document.startedAt).toBe(Date.parse('2027-01-12T11:10Z'));
  });
});

describe('a state change', () => {
  beforeEach(() => session.sendStart('2027-01-12T11:00Z'));

  it('is superseded once the session has stopped', async () => {
    await session.sendState('stopped', '2027-01-12T11:10Z');

    expect(await session.sendState('running', '2027-01-12T11:20Z')).toMatchObject({
      status: 'superseded',
      document: { state: 'stopped', accumulatedSec: 600 },
    });
  });

  it("is superseded by another device's later change", async () => {
    const { id } = await session.readSession();
    const tablet = createDevice(server, device.context);
    await tablet.sendMutation('updateTimeSession', id, { state: 'paused' });

    expect(await session.sendState('running', '2027-01-12T11:20Z')).toMatchObject({
      status: 'superseded',
      document: { state: 'paused' },
    });
  });
});

describe('matchId', () => {
  it('is stored for an active match', async () => {
    const { bob, matchId, taskId: sharedTaskId } = await createPartners(server);

    const { document } = await bob.sendMutation('startTimeSession', randomUUID(), {
      taskId: sharedTaskId,
      matchId,
    });

    expect(document).toMatchObject({ matchId, taskId: sharedTaskId, state: 'running' });
  });

  it('is cleared for a match that has ended', async () => {
    const { bob, matchId, taskId: sharedTaskId, endMatch } = await createPartners(server);
    await endMatch();

    const { document } = await bob.sendMutation('startTimeSession', randomUUID(), {
      taskId: sharedTaskId,
      matchId,
    });

    expect(document).toMatchObject({
      matchId: null,
      taskId: deriveCopyId(sharedTaskId, bob.userId),
    });
  });

  it('is rejected for a match of other users', async () => {
    const { matchId } = await createPartners(server);

    expect((await session.sendStart('2027-01-12T12:00Z', { matchId })).errorCode).toBe('notFound');
  });
});
