import { startAppInList } from '../support/listScenario';
import { findButton, waitForTaskRows } from '../support/screenQueries';
import { waitForServerTasks } from '../support/serverQueries';
import { enterText, openTask, pressButton, pressControl } from '../support/userActions';

const TASK_WITH_STEP = { title: 'Lab report', steps: { first: { title: 'Plot the results' } } };

it('shows the progress of steps on the row', async () => {
  await startAppInList(TASK_WITH_STEP);
  await openTask('Lab report');

  await pressControl('checkbox', 'Plot the results');
  await pressButton('Add a step');
  await enterText('Step 2', 'Write the discussion');
  await pressButton('Save');

  await waitForTaskRows(['Lab report, 1/2']);
});

it('credits no Blocks when every step is done', async () => {
  const { user } = await startAppInList(TASK_WITH_STEP);
  await openTask('Lab report');

  await pressControl('checkbox', 'Plot the results');
  await pressButton('Save');

  await waitForServerTasks(user, [
    { steps: { first: { done: true } }, done: false, rewarded: false },
  ]);
});

it('refuses a 21st step', async () => {
  const stepEntries = Array.from({ length: 19 }, (_, index) => [index, { title: 'Measure' }]);
  await startAppInList({ title: 'Lab report', steps: Object.fromEntries(stepEntries) });
  await openTask('Lab report');

  await pressButton('Add a step');

  expect(await findButton('A task can have up to 20 steps')).toBeDisabled();
});
