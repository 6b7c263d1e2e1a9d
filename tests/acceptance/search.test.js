import { createListWithTasks } from '../support/listScenario';
import { findHeading, waitForTaskRows } from '../support/screenQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { enterText, pressButton, toggleTask } from '../support/userActions';

beforeEach(async () => {
  const user = await createTestUser();
  await createListWithTasks(user, 'Home', [
    { title: 'Birthday', notes: 'Ask Zoë\nMeet at the cafe' },
    { title: 'Trip', steps: { first: { title: 'Find a CAFÉ' } } },
    { title: 'Book the Café' },
    { title: 'Laundry' },
  ]);
  await startSignedInApp(user);
  await pressButton('Search');
});

it('matches titles, notes and steps regardless of case or accents', async () => {
  await enterText('Search tasks', 'cafÉ');

  await waitForTaskRows([
    'Book the Café, Home',
    'Birthday, Meet at the cafe, Home',
    'Trip, Find a CAFÉ, 0/1, Home',
  ]);
});

it('says when a further keystroke leaves no match', async () => {
  await enterText('Search tasks', 'laun');
  await waitForTaskRows(['Laundry, Home']);

  await enterText('Search tasks', 'launx');

  expect(await findHeading('No matching tasks')).toBeOnTheScreen();
});

it('moves a result to Done when it is completed', async () => {
  await enterText('Search tasks', 'laundry');

  await toggleTask('Laundry');

  expect(await findHeading('Done · 1')).toBeOnTheScreen();
});
