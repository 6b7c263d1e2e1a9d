import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as taskDetails from '../../src/utils/tasks/taskDetails';
import { useToastStore } from '../../src/utils/toasts';
import { startAppInList } from '../support/listScenario';
import { findBalance, findTask } from '../support/screenQueries';
import { waitForServerDocument } from '../support/serverQueries';
import { addTask, enterText, openList, pressButton, toggleTask } from '../support/userActions';

const getTitles = () =>
  screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

function swipeLeft(task, distance) {
  act(() => {
    fireGestureHandler(getByGestureTestId(`swipe-${task.id}`), [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance },
    ]);
  });
}

it('sorts by importance, due date, creation time', async () => {
  await startAppInList(
    { title: 'Finished', important: true, done: true },
    { title: 'Older' },
    { title: 'Newer' },
    { title: 'Due later', dueDate: '2031-02-01' },
    { title: 'Due sooner', dueDate: '2031-01-01' },
    { title: 'Starred', important: true },
  );

  expect(getTitles()).toEqual(['Starred', 'Due sooner', 'Due later', 'Older', 'Newer', 'Finished']);
});

it.each([
  ['Important', ['Starred']],
  ['Done', ['Finished']],
])('applies the %s filter', async (filter, expectedTitles) => {
  await startAppInList(
    { title: 'Plain' },
    { title: 'Starred', important: true },
    { title: 'Finished', done: true },
  );

  await pressButton(filter);

  expect(getTitles()).toEqual(expectedTitles);
});

it('has an empty state for a filter', async () => {
  await startAppInList({ title: 'Plain' });

  await pressButton('Important');

  expect(await screen.findByText('No important tasks')).toBeOnTheScreen();
});

describe('the add-task field', () => {
  beforeEach(() => startAppInList());

  it('accepts 119 letters followed by an emoji', async () => {
    const title = `${'a'.repeat(119)}📚`;

    await addTask(title);

    expect(await findTask(title)).toBeOnTheScreen();
  });

  it('keeps a title that is over the limit', async () => {
    await addTask('a'.repeat(121));

    expect(screen.getByText('Title can have up to 120 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('a'.repeat(121));
  });

  it('keeps unsent text when the list is left', async () => {
    await enterText('Add a task', 'Half a thought');

    await pressButton('Back');
    await openList('Biology');

    expect(await screen.findByLabelText('Add a task')).toHaveDisplayValue('Half a thought');
  });
});

describe('deleting a task', () => {
  it('takes one long swipe', async () => {
    const { tasks } = await startAppInList({ title: 'First' }, { title: 'Second' });

    swipeLeft(tasks[0], 250);

    await waitFor(() => expect(getTitles()).toEqual(['Second']));
  });

  it('leaves no open swipe action on the remaining rows', async () => {
    const { tasks } = await startAppInList({ title: 'First' }, { title: 'Second' });
    swipeLeft(tasks[0], 90);

    await pressButton('Delete');

    expect(getTitles()).toEqual(['Second']);
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('is an accessibility action', async () => {
    await startAppInList({ title: 'First' }, { title: 'Second' });

    fireEvent(screen.getByRole('button', { name: 'Edit First' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(getTitles()).toEqual(['Second']);
  });

  it('leaves a screen reader user 30 seconds for Undo', async () => {
    await startAppInList({ title: 'First' });
    const deletedAt = Date.now();

    fireEvent(screen.getByRole('button', { name: 'Edit First' }), 'accessibilityAction');

    expect(useToastStore.getState().toast.expiresAt - deletedAt).toBeGreaterThanOrEqual(30_000);
  });

  it('is undone with the reward intact', async () => {
    const { tasks } = await startAppInList({ title: 'First', important: true });
    await toggleTask('First');
    await screen.findByText('Done · 1');
    swipeLeft(tasks[0], 250);
    await waitForServerDocument(`tasks/${tasks[0].id}`, { deletedAt: expect.any(Number) });

    await pressButton('Undo');

    await waitForServerDocument(`tasks/${tasks[0].id}`, {
      deletedAt: null,
      done: true,
      rewardAmount: 2,
    });
  });
});

describe('rendering', () => {
  // TaskRow calls getTaskDetails once in each render.
  function recordRenderedTitles() {
    const spy = jest.spyOn(taskDetails, 'getTaskDetails').mockClear();
    return () => [...new Set(spy.mock.calls.map(([task]) => task.title))];
  }

  beforeEach(() => startAppInList({ title: 'First' }, { title: 'Second' }, { title: 'Third' }));

  it('re-renders only the completed row', async () => {
    const getRenderedTitles = recordRenderedTitles();

    await toggleTask('Second');

    await findBalance(1);
    await screen.findByText('Done · 1');
    expect(getRenderedTitles()).toEqual(['Second']);
  });

  it('renders only the added row', async () => {
    const getRenderedTitles = recordRenderedTitles();

    await addTask('Fourth');

    await screen.findByLabelText('Edit Fourth');
    expect(getRenderedTitles()).toEqual(['Fourth']);
  });
});
