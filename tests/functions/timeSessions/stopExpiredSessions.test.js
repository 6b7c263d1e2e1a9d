import { stopExpiredSessions } from '../../../functions/handlers/timeSessions/stopExpiredSessions';
import { setUpTestServer } from '../../support/testServer';
import { createTaskOwner } from '../mutations/mutationDevice';
import { createSessionClient, readFocusTime } from './testSessions';

const server = setUpTestServer();

let device;
let taskId;
let session;

beforeEach(async () => {
  ({ device, taskId } = await createTaskOwner(server));
  session = createSessionClient(device, taskId);
  await session.sendStart('2027-01-12T12:00Z');
});

function runJobAt(isoTime) {
  server.clock.setTime(isoTime);
  return stopExpiredSessions(server);
}

it('leaves a session running until 12 hours have passed', async () => {
  await runJobAt('2027-01-12T23:59:59Z');

  expect((await session.readSession()).state).toBe('running');
});

it('stops a session as of its deadline', async () => {
  await runJobAt('2027-01-13T03:00Z');

  expect(await session.readSession()).toMatchObject({
    state: 'stopped',
    endedAt: Date.parse('2027-01-13T00:00Z'),
    revision: 2,
  });
});

it('records the time once across runs', async () => {
  await runJobAt('2027-01-13T03:00Z');
  await runJobAt('2027-01-13T04:00Z');

  expect(await readFocusTime(device)).toEqual({ totalSec: 43_200, dateSec: 43_200 });
});

it('stops a paused session', async () => {
  server.clock.setTime('2027-01-12T12:10Z');
  await session.sendState('paused', '2027-01-12T12:10Z');

  await runJobAt('2027-01-13T00:00Z');

  expect(await session.readSession()).toMatchObject({ state: 'stopped', accumulatedSec: 600 });
});

it('measures the deadline from the first start', async () => {
  server.clock.setTime('2027-01-12T23:50Z');
  await session.sendState('paused', '2027-01-12T12:10Z');
  await session.sendState('running', '2027-01-12T23:50Z');

  await runJobAt('2027-01-13T01:00Z');

  expect(await readFocusTime(device)).toEqual({ totalSec: 1200, dateSec: 1200 });
});

it('limits a stop that arrives after the deadline but before the job', async () => {
  server.clock.setTime('2027-01-13T03:00Z');

  await session.sendState('stopped', '2027-01-13T03:00Z');

  expect(await readFocusTime(device)).toEqual({ totalSec: 43_200, dateSec: 43_200 });
});

it('records nothing for a deleted user', async () => {
  await server.db.doc(`users/${device.userId}`).update({ deletedAt: 1 });

  await runJobAt('2027-01-13T03:00Z');

  expect((await session.readSession()).state).toBe('stopped');
  expect(await readFocusTime(device)).toEqual({ totalSec: 0, dateSec: 0 });
});

describe('after the automatic stop', () => {
  beforeEach(() => runJobAt('2027-01-13T03:00Z'));

  it.each(['stopped', 'paused'])('an earlier change to %s corrects the totals', async (state) => {
    const result = await session.sendState(state, '2027-01-12T12:25Z');

    expect(result).toMatchObject({ status: 'applied', document: { state: 'stopped' } });
    expect(await readFocusTime(device)).toEqual({ totalSec: 1500, dateSec: 1500 });
  });

  it('an earlier start of another session corrects the recorded time', async () => {
    const nextSession = createSessionClient(device, taskId);

    await nextSession.sendStart('2027-01-12T12:25Z');
    await nextSession.sendState('stopped', '2027-01-12T12:30Z');

    expect(await readFocusTime(device)).toEqual({ totalSec: 1800, dateSec: 1800 });
  });

  it('a correction reaches the original date after a timezone change', async () => {
    await device.updateProfile({ timezone: 'Pacific/Auckland' });

    await session.sendState('stopped', '2027-01-12T12:25Z');

    expect(await readFocusTime(device)).toEqual({ totalSec: 1500, dateSec: 1500 });
  });

  it('a later stop changes nothing', async () => {
    const { document } = await session.sendState('stopped', '2027-01-13T02:00Z');

    expect(document).toMatchObject({ accumulatedSec: 43_200, revision: 2 });
  });
});
