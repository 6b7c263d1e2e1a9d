import { fireEvent } from '@testing-library/react-native';
import { createListWithTasks } from '../support/listScenario';
import { findHeading, findTask } from '../support/screenQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { enterText, pressButton } from '../support/userActions';

const TASK_FIELDS = Array.from({ length: 60 }, (_, index) => ({ title: `Chapter ${index + 1}` }));

const SCROLL_TO_END_EVENT = {
  nativeEvent: {
    contentOffset: { x: 0, y: 3060 },
    contentSize: { width: 390, height: 3904 },
    layoutMeasurement: { width: 390, height: 844 },
  },
};

let user;

beforeAll(async () => {
  user = await createTestUser();
  await createListWithTasks(user, 'Reading', TASK_FIELDS);
});

beforeEach(async () => {
  await startSignedInApp(user);
  await pressButton('Search');
  await enterText('Search tasks', 'chapter');
});

it('counts the results beyond the first screen', async () => {
  expect(await findHeading('Open · 60')).toBeOnTheScreen();
});

it('scrolls to the last result', async () => {
  fireEvent.scroll(await findTask('Chapter 13'), SCROLL_TO_END_EVENT);

  expect(await findTask('Chapter 60')).toBeOnTheScreen();
});
