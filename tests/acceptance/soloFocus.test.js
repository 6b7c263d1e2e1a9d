import { screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../support/adminDatabase.mjs';
import { findButton, findTask } from '../support/screenQueries';
import { waitForServerSessions } from '../support/serverQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { startPastSession } from '../support/timerFixtures.mjs';
import { enterText, openList, openTask, pressButton, toggleTask } from '../support/userActions';

const mockWakeLockTags = new Set();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    const { useEffect, useId } = require('react');
    const tag = useId();
    useEffect(() => {
      mockWakeLockTags.add(tag);
      return () => mockWakeLockTags.delete(tag);
    }, [tag]);
  },
}));

let user;
let task;
let device;
let clockSpy;

beforeEach(async () => {
  user = await createTestUser();
  const { id: listId } = await user.createList('Biology');
  task = await user.createTask({ listId, title: 'Read ch. 3', estimateMin: 45 });
});

afterEach(() => clockSpy?.mockRestore());

function setDeviceTime(timeMs) {
  clockSpy = jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

const TIMER_BAR = { name: /^Open Focus/ };

async function startAppWithSession(elapsedMin) {
  await startPastSession(user, { taskId: task.id, elapsedSec: elapsedMin * 60 + 2 });
  device = await startSignedInApp(user);
  await findButton('Open Focus, Read ch. 3');
}

describe('without a session', () => {
  beforeEach(async () => {
    device = await startSignedInApp(user);
  });

  it('aims for 25 minutes on a task that is added in the picker', async () => {
    await pressButton('Focus on a task');
    await enterText('Find or add a task', 'Outline the essay');
    await pressButton('Add and start Outline the essay');

    await findButton('Pause');
    expect(screen.getByText('Outline the essay')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/of 25 min$/);
  });

  it('filters the picker by the typed text', async () => {
    await user.createTask({ listId: task.listId, title: 'Email the tutor' });
    await pressButton('Focus on a task');
    await findButton('Start Email the tutor');

    await enterText('Find or add a task', 'tutor');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Start Read ch. 3' })).toBeNull(),
    );
    expect(screen.getByRole('button', { name: 'Start Email the tutor' })).toBeOnTheScreen();
  });

  it('refuses a new title over 120 characters in the picker', async () => {
    await pressButton('Focus on a task');
    await enterText('Find or add a task', 'x'.repeat(121));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Title can have up to 120 characters',
    );
    expect(screen.queryByRole('button', { name: /^Add and start/ })).toBeNull();
  });

  it('saves the changes in Task edit before it starts the timer', async () => {
    await openList('Biology');
    await openTask('Read ch. 3');
    await enterText('Title', 'Read ch. 4');
    await pressButton('Focus');
    await findButton('Pause');
    await pressButton('Close');

    expect(await findButton(/^Edit Read ch. 4, You are focusing/)).toBeOnTheScreen();
  });

  it('starts no timer from an invalid Task edit form', async () => {
    await openList('Biology');
    await openTask('Read ch. 3');
    await enterText('Title', ' ');
    await pressButton('Focus');
    await screen.findByText("Title can't be empty");
    await pressButton('Close');
    await pressButton('Discard');

    expect(await findButton('Edit Read ch. 3, 45 min')).toBeOnTheScreen();
  });

  it('counts 35 minutes offline across a restart during an overnight pause', async () => {
    const startedAt = Date.now();
    async function pressAfterMinutes(minuteCount, name) {
      await findButton(name);
      setDeviceTime(startedAt + minuteCount * 60_000);
      await pressButton(name);
    }
    await pressButton('Focus on a task');
    await findButton('Start Read ch. 3');
    device.setOnline(false);

    await pressAfterMinutes(0, 'Start Read ch. 3');
    await pressAfterMinutes(30, 'Pause');
    await device.restartApp();
    await pressButton(TIMER_BAR.name);
    await pressAfterMinutes(500, 'Resume');
    await pressAfterMinutes(505, 'Stop');

    expect(await screen.findByText('You spent 35 min on “Read ch. 3”.')).toBeOnTheScreen();
  });
});

describe('18 minutes into a session', () => {
  beforeEach(() => startAppWithSession(18));

  it("shows the progress on the task's row", async () => {
    await openList('Biology');

    expect(await screen.findByText('18 of 45 min')).toBeOnTheScreen();
  });

  it('keeps counting past the target', async () => {
    await pressButton(TIMER_BAR.name);
    await screen.findByText('of 45 min');
    device.setOnline(false);

    setDeviceTime(Date.now() + 30 * 60_000);

    expect(await screen.findByRole('timer', { name: /45 min reached/ })).toHaveTextContent(
      /^\+03:\d\d extra48:/,
    );
  });

  it('removes the timer 12 hours after its start, also offline', async () => {
    device.setOnline(false);

    setDeviceTime(Date.now() + (12 * 60 - 18) * 60_000);

    expect(await screen.findByText('Your timer stopped after 12 hours.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', TIMER_BAR)).toBeNull();
  });

  it('stops it when a session starts on another task', async () => {
    const otherTask = await user.createTask({ listId: task.listId, title: 'Email the tutor' });
    await openList('Biology');
    await openTask('Email the tutor');
    await pressButton('Focus');

    await waitForServerSessions(user, [
      { taskId: task.id, state: 'stopped', beforeAutoStop: null },
      { taskId: otherTask.id, state: 'running' },
    ]);
  });

  it('follows a session that starts on another device', async () => {
    const otherTask = await user.createTask({ listId: task.listId, title: 'Email the tutor' });

    await startPastSession(user, { taskId: otherTask.id, elapsedSec: 0 });

    expect(await findButton('Open Focus, Email the tutor')).toBeOnTheScreen();
  });

  it('leaves the task open after "Not yet"', async () => {
    await pressButton(TIMER_BAR.name);
    await pressButton('Stop');
    await screen.findByText('You spent 18 min on “Read ch. 3”.');
    await pressButton('Not yet');
    await openList('Biology');

    expect(await findTask('Read ch. 3')).not.toBeChecked();
  });

  it('records the focus time of an offline stop after reconnecting', async () => {
    device.setOnline(false);
    await pressButton(TIMER_BAR.name);
    await pressButton('Stop');

    device.setOnline(true);

    await waitForServerSessions(user, [{ state: 'stopped' }]);
    const { focusSecTotal } = await readDocument(`users/${user.userId}`);
    expect(Math.floor(focusSecTotal / 60)).toBe(18);
  });

  it('stops it when the user completes the task', async () => {
    await openList('Biology');
    await toggleTask('Read ch. 3');

    await waitForServerSessions(user, [{ state: 'stopped' }]);
  });

  it('still counts the time after the task is deleted', async () => {
    await pressButton(TIMER_BAR.name);
    await user.applyMutation('deleteTask', task.id);
    await screen.findByText('Task deleted. Your time still counts.');
    await pressButton('Stop');

    expect(await screen.findByText('You focused for 18 min.')).toBeOnTheScreen();
  });

  it('keeps the screen awake until the timer is paused', async () => {
    await waitFor(() => expect(mockWakeLockTags.size).toBe(1));

    await pressButton('Pause timer');

    await waitFor(() => expect(mockWakeLockTags.size).toBe(0));
  });
});
