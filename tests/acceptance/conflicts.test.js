import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { queryDocuments, writeDocument } from '../support/adminDatabase.mjs';
import { findTask, waitForTextRemoval } from '../support/screenQueries';
import { editTask, RETRY_MESSAGE, setUpSyncScenario, waitForSync } from '../support/syncScenario';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { addTask, openList, pressButton, toggleTask } from '../support/userActions';

const scenario = setUpSyncScenario();

function editOnOtherDevice(type, fields) {
  return scenario.user.applyMutation(type, scenario.task.id, fields);
}

// Request latency is added to an edit's time, so the rename is dated later than any latency.
async function renameLaterOnOtherDevice() {
  await editOnOtherDevice('updateTask', { title: 'Later title' });
  const fieldEdits = { title: { editedAt: Date.now() + millisecondsInMinute } };
  await writeDocument(`tasks/${scenario.task.id}`, { fieldEdits });
}

describe('with an edit made offline', () => {
  beforeEach(() => scenario.disconnectDevice());

  it('resolves a conflict per field', async () => {
    await editTask('Read ch. 3', 'Title', 'Earlier title');
    await renameLaterOnOtherDevice();
    await editOnOtherDevice('updateTask', { done: true });
    await editTask('Earlier title', 'Notes', 'Page 12');

    await scenario.reconnectDevice();

    expect(await scenario.readServerTask()).toMatchObject({
      title: 'Later title',
      done: true,
      notes: 'Page 12',
    });
  });

  it('announces a superseded edit', async () => {
    await editTask('Read ch. 3', 'Title', 'Earlier title');
    await renameLaterOnOtherDevice();

    scenario.device.setOnline(true);

    expect(
      await screen.findByText('Your edit to “Later title” was replaced by a newer change.'),
    ).toBeOnTheScreen();
  });

  it('lets a deletion win against a completion', async () => {
    await editOnOtherDevice('deleteTask');
    await toggleTask('Read ch. 3');

    scenario.device.setOnline(true);
    await screen.findByText("“Read ch. 3” was deleted, so your edit wasn't applied.");

    expect(await scenario.readServerTitles()).toEqual([]);
  });

  describe('after typing into a task that another device deleted', () => {
    beforeEach(async () => {
      await editOnOtherDevice('deleteTask');
      await editTask('Read ch. 3', 'Title', 'Read ch. 4');
    });

    it('saves the text of several edits as one new task', async () => {
      await editTask('Read ch. 4', 'Notes', 'Page 12');
      scenario.device.setOnline(true);
      await pressButton('Review');

      const [saveButton] = await screen.findAllByRole('button', { name: 'Save as new task' });
      fireEvent.press(saveButton);
      await waitForTextRemoval(RETRY_MESSAGE);
      await waitForSync();

      const tasks = await queryDocuments(
        'tasks',
        ['listId', '==', scenario.listId],
        ['deletedAt', '==', null],
      );
      expect(tasks).toMatchObject([{ title: 'Read ch. 4', notes: 'Page 12' }]);
    });

    it('shows the text until it is discarded', async () => {
      scenario.device.setOnline(true);
      await pressButton('Review');
      expect(await screen.findByText('Read ch. 4')).toBeOnTheScreen();

      await pressButton('Discard');
      await waitForTextRemoval(RETRY_MESSAGE);

      expect(screen.queryByText('Read ch. 4')).toBeNull();
    });
  });
});

it('applies edits queued for a shared list to the private copy after a split', async () => {
  const { device, user } = scenario;
  const partner = await createTestUser({ displayName: 'Jonas Berg' });
  await pressButton('Back');
  const matchId = await matchUsers(partner, user);
  await openList('Coding');
  device.setOnline(false);
  await addTask('Review the patch');
  await partner.callFunction('endMatch', { matchId });

  await scenario.reconnectDevice();

  expect(await findTask('Review the patch')).toBeOnTheScreen();
  const tasks = await queryDocuments(
    'tasks',
    ['createdBy', '==', user.userId],
    ['title', '==', 'Review the patch'],
  );
  expect(tasks).toMatchObject([{ memberIds: [user.userId] }]);
});
