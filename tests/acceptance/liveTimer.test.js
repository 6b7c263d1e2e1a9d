import { screen, waitFor } from '@testing-library/react-native';
import { useTimerControls } from '../../src/hooks/useTimerControls';
import { getTaskDetails } from '../../src/utils/tasks/taskDetails';
import { readDocument } from '../support/adminDatabase.mjs';
import { findButton, findHeading, findTask } from '../support/screenQueries';
import { waitForServerSessions } from '../support/serverQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { startPastSession, writeTimerEvent } from '../support/timerFixtures.mjs';
import { enterText, openTab, pressButton, setKeyboardVisible } from '../support/userActions';

// These call the real functions, and count the renders of the panel and of task rows.
jest.mock('../../src/hooks/useTimerControls', () => {
  const actual = jest.requireActual('../../src/hooks/useTimerControls');
  return { ...actual, useTimerControls: jest.fn(actual.useTimerControls) };
});
jest.mock('../../src/utils/tasks/taskDetails', () => {
  const actual = jest.requireActual('../../src/utils/tasks/taskDetails');
  return { ...actual, getTaskDetails: jest.fn(actual.getTaskDetails) };
});

let maya;
let jonas;
let matchId;
let task;
let device;
let lastOwnEvent;

const findTimer = (name) => screen.findByRole('timer', { name });

// `at` is null until the server has accepted the write.
function recordOwnEvents() {
  lastOwnEvent = undefined;
  const query = { path: `matches/${matchId}/timer` };
  return device.services.backend.subscribeToQuery(query, ({ changedDocuments }) => {
    lastOwnEvent = changedDocuments.find(({ id, at }) => id === maya.userId && at) ?? lastOwnEvent;
  });
}

function waitForOwnEvent(expectedFields) {
  return waitFor(() => expect(lastOwnEvent).toMatchObject(expectedFields));
}

function sendPartnerEvent(fields) {
  const event = { taskTitle: 'Write API tests', elapsedSec: 1440, ...fields };
  return writeTimerEvent(jonas, matchId, event);
}

async function startTimer() {
  await pressButton('Start');
  await pressButton('Start Fix the login form');
}

async function waitForTick(element) {
  const [initialTime] = element.children;
  await waitFor(() => expect(element).not.toHaveTextContent(initialTime));
}

beforeEach(async () => {
  setKeyboardVisible(false);
  [maya, jonas] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Jonas Richter' }),
  ]);
  matchId = await matchUsers(maya, jonas);
  const { listId } = await readDocument(`matches/${matchId}`);
  task = await maya.createTask({ listId, title: 'Fix the login form' });
  await jonas.createTask({ listId, title: 'Write API tests' });
  device = await startSignedInApp(maya);
  await openTab('Chat');
  await pressButton(/^Jonas Richter/);
  await screen.findByText('No timer yet');
});

describe("the partner's timer", () => {
  it('shows their task with the time rising', async () => {
    await sendPartnerEvent();

    expect(await findTimer(/Write API tests/)).toHaveTextContent(/^Jonasfocusing24:/);
    await waitForTick(screen.getByText(/^24:/));
  });

  it('becomes idle, with the last task visible, when the event is 30 s old', async () => {
    await sendPartnerEvent();
    await screen.findByText('focusing');

    await sendPartnerEvent({ taskTitle: 'Deploy', ageSec: 28 });

    await screen.findByText('idle');
    expect(await findTimer(/Jonas/)).toHaveTextContent('Jonasidle24:30Deploy');
  });

  it('does not re-render the panel on a tick', async () => {
    await sendPartnerEvent();
    await waitForTick(await screen.findByText(/^24:/));
    useTimerControls.mockClear();

    await waitForTick(screen.getByText(/^24:/));

    expect(useTimerControls).not.toHaveBeenCalled();
  });

  it('appears on the shared list without re-rendering other rows', async () => {
    await pressButton('Shared list');
    await findTask('Write API tests');
    getTaskDetails.mockClear();

    await sendPartnerEvent();

    const row = await findButton(/Jonas is focusing$/);
    expect(row).toHaveTextContent(/^Write API tests.*24:\d\d$/);
    expect(getTaskDetails.mock.calls.map(([{ title }]) => title)).toEqual(['Write API tests']);
  });
});

describe("the user's timer", () => {
  let stopRecording;

  beforeEach(() => {
    stopRecording = recordOwnEvents();
  });

  afterEach(() => stopRecording());

  it('broadcasts each state change', async () => {
    await startTimer();
    await waitForOwnEvent({ type: 'timer', taskTitle: 'Fix the login form', state: 'running' });
    await pressButton('Pause');
    await waitForOwnEvent({ state: 'paused' });
    await pressButton('Resume');
    await waitForOwnEvent({ state: 'running' });
    await pressButton('Stop');
    await waitForOwnEvent({ state: 'stopped' });
  });

  it('keeps broadcasting after the user leaves the conversation', async () => {
    await startTimer();
    await pressButton('Back');
    await waitForOwnEvent({ state: 'running' });
    const { at } = lastOwnEvent;

    await waitFor(() => expect(lastOwnEvent.at).toBeGreaterThan(at));
  });

  it('broadcasts an offline stop after reconnecting', async () => {
    await startTimer();
    await waitForOwnEvent({ state: 'running' });
    device.setOnline(false);
    await screen.findByText(/You're offline/);

    await pressButton('Stop');
    device.setOnline(true);

    await waitForOwnEvent({ state: 'stopped' });
  });

  it('does not broadcast a solo session', async () => {
    await startPastSession(maya, { taskId: task.id, elapsedSec: 60 });
    await screen.findByText("Jonas can't see this timer");

    await pressButton('Pause');

    await waitForServerSessions(maya, [{ state: 'paused' }]);
    expect(lastOwnEvent).toBeUndefined();
  });

  it('adds a task from the picker to the shared list', async () => {
    await pressButton('Start');
    await enterText('Find or add a task', 'Review the code 40m');
    await pressButton('Add and start Review the code');
    await findButton('Pause');
    await pressButton('Shared list');

    expect(await screen.findByText('0 of 40 min')).toBeOnTheScreen();
  });

  it('completes the task from "Mark task done?"', async () => {
    await startTimer();
    await pressButton('Stop');
    await findHeading('Mark task done?');
    await pressButton('Mark done');

    await waitFor(async () =>
      expect((await readDocument(`tasks/${task.id}`)).doneBy).toBe(maya.userId),
    );
  });

  it('keeps running when the partner completes the task', async () => {
    await startTimer();
    await pressButton('Shared list');

    await jonas.applyMutation('updateTask', task.id, { done: true });

    expect(await findButton(/Done by Jonas, You are focusing$/)).toBeOnTheScreen();
  });

  it('continues on the private copy after unmatching', async () => {
    await startTimer();
    await pressButton('Shared list');

    await jonas.callFunction('endMatch', { matchId });

    expect(await findButton('Edit Fix the login form, You are focusing')).toBeOnTheScreen();
  });

  it('stays visible in the conversation after unmatching', async () => {
    await startTimer();

    await jonas.callFunction('endMatch', { matchId });

    expect(await findButton('Open Focus, Fix the login form')).toBeOnTheScreen();
  });

  it('takes one line while the keyboard is open', async () => {
    setKeyboardVisible(true);

    await startTimer();

    await findButton('Pause');
    expect(await findTimer(/You/)).toHaveTextContent(/^You00:\d\d$/);
  });
});
