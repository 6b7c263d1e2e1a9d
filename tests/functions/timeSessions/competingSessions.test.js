import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../../support/testServer';
import { createDevice, createTaskOwner } from '../mutations/mutationDevice';
import { createSessionClient, readFocusTime } from './testSessions';

const server = setUpTestServer();

let phone;
let taskId;
let phoneSession;
let tabletSession;

beforeEach(async () => {
  ({ device: phone, taskId } = await createTaskOwner(server));
  phoneSession = createSessionClient(phone, taskId);
  tabletSession = createSessionClient(createDevice(server, phone.context), taskId);
  await phoneSession.sendStart('2027-01-12T11:00Z');
});

describe('a start', () => {
  it("stops another device's running session", async () => {
    await tabletSession.sendStart('2027-01-12T11:10Z');

    expect((await phoneSession.readSession()).state).toBe('stopped');
    expect(await readFocusTime(phone)).toEqual({ totalSec: 600, dateSec: 600 });
  });

  it('stops a paused session', async () => {
    await phoneSession.sendState('paused', '2027-01-12T11:05Z');

    await tabletSession.sendStart('2027-01-12T11:10Z');

    expect(await phoneSession.readSession()).toMatchObject({
      state: 'stopped',
      accumulatedSec: 300,
    });
  });

  it('stops a session started earlier in the same batch', async () => {
    const results = await phone.sendBatch([
      phone.createMutation('startTimeSession', randomUUID(), { taskId }),
      phone.createMutation('startTimeSession', randomUUID(), { taskId }),
    ]);

    expect(results.map(({ document }) => document.state)).toEqual(['stopped', 'running']);
  });

  it("replaces the same device's session although latency dates it earlier", async () => {
    const { document } = await createSessionClient(phone, taskId).sendStart('2027-01-12T10:59:58Z');

    expect(document.state).toBe('running');
    expect((await phoneSession.readSession()).state).toBe('stopped');
  });

  it("leaves another user's session running", async () => {
    const other = await createTaskOwner(server);

    await other.device.startSession({ taskId: other.taskId });

    expect((await phoneSession.readSession()).state).toBe('running');
  });

  it('lets an earlier offline stop correct the session that it stopped', async () => {
    await tabletSession.sendStart('2027-01-12T11:10Z');

    await phoneSession.sendState('stopped', '2027-01-12T11:04Z');

    expect(await readFocusTime(phone)).toEqual({ totalSec: 240, dateSec: 240 });
  });
});

describe('an older start that syncs late', () => {
  it('ends where the later session begins', async () => {
    const { document } = await tabletSession.sendStart('2027-01-12T10:30Z');

    expect(document).toMatchObject({ state: 'stopped', accumulatedSec: 1800 });
    expect((await phoneSession.readSession()).state).toBe('running');
  });

  it('ends where a later session that has stopped began', async () => {
    await phoneSession.sendState('stopped', '2027-01-12T11:10Z');

    const { document } = await tabletSession.sendStart('2027-01-12T10:30Z');

    expect(document).toMatchObject({ state: 'stopped', accumulatedSec: 1800 });
  });

  it('ends where another session was resumed', async () => {
    await phoneSession.sendState('paused', '2027-01-12T11:05Z');
    await phoneSession.sendState('running', '2027-01-12T11:30Z');

    const { document } = await tabletSession.sendStart('2027-01-12T11:20Z');

    expect(document).toMatchObject({ state: 'stopped', accumulatedSec: 600 });
    expect((await phoneSession.readSession()).state).toBe('running');
  });

  it.each([
    ['stopped', ['stopped']],
    ['paused', ['paused']],
    ['stopped after a pause', ['paused', 'stopped']],
  ])('counts its overlap with a session that was %s once', async (description, states) => {
    for (const [index, state] of states.entries()) {
      await phoneSession.sendState(state, `2027-01-12T11:3${index}Z`);
    }

    await tabletSession.sendStart('2027-01-12T11:20Z');
    await tabletSession.sendState('stopped', '2027-01-12T11:40Z');

    expect(await readFocusTime(phone)).toEqual({ totalSec: 2400, dateSec: 2400 });
  });

  it('does not shorten a session that the same device stopped before it', async () => {
    await phoneSession.sendState('stopped', '2027-01-12T11:30Z');

    await createSessionClient(phone, taskId).sendStart('2027-01-12T11:29:58Z');

    expect((await phoneSession.readSession()).accumulatedSec).toBe(1800);
  });

  it('records the time of its own queued changes', async () => {
    await tabletSession.sendStart('2027-01-12T10:00Z');
    await tabletSession.sendState('paused', '2027-01-12T10:10Z');
    await tabletSession.sendState('running', '2027-01-12T10:20Z');
    await tabletSession.sendState('stopped', '2027-01-12T10:25Z');

    expect(await readFocusTime(phone)).toEqual({ totalSec: 900, dateSec: 900 });
  });
});
