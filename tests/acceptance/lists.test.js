import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../support/adminDatabase.mjs';
import { findButton, findHeading, findTask } from '../support/screenQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { enterText, openList, pressButton } from '../support/userActions';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('a new list', () => {
  beforeEach(async () => {
    await startSignedInApp(user);
    await screen.findByText('No lists yet — create your first');
    await pressButton('New list');
  });

  it('opens after it is created', async () => {
    await enterText('List name', 'Home');

    await pressButton('Create list');

    expect(await findHeading('Home')).toBeOnTheScreen();
  });

  it('keeps the typed name when the sheet is dismissed', async () => {
    await enterText('List name', 'Home');
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByLabelText('List name')).not.toBeOnTheScreen());

    await pressButton('New list');

    expect(await screen.findByLabelText('List name')).toHaveDisplayValue('Home');
  });

  it('keeps a name that is over the limit', async () => {
    await enterText('List name', 'x'.repeat(61));

    await pressButton('Create list');

    expect(await screen.findByText('List name can have up to 60 characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('List name')).toHaveDisplayValue('x'.repeat(61));
  });
});

describe('an existing list', () => {
  let listId;

  beforeEach(async () => {
    listId = (await user.createList('Home')).id;
    await user.createTask({ listId, title: 'Open task' });
    await user.createTask({ listId, title: 'Done task', done: true });
    await startSignedInApp(user);
  });

  async function chooseMenuItem(label) {
    await openList('Home');
    await pressButton('List options');
    await pressButton(label);
  }

  it('shows its task counts in the index', async () => {
    expect(await findButton('Home, 1 open of 2')).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    await chooseMenuItem('Rename');
    await enterText('List name', 'Flat');

    await pressButton('Save');

    await waitFor(async () => expect((await readDocument(`lists/${listId}`)).name).toBe('Flat'));
  });

  it('is deleted after confirmation', async () => {
    await chooseMenuItem('Delete list');

    await pressButton('Delete');

    expect(await screen.findByText('No lists yet — create your first')).toBeOnTheScreen();
  });

  it.each(['longPress', 'accessibilityAction'])(
    'opens its menu on %s in the index',
    async (event) => {
      fireEvent(await findButton('Home, 1 open of 2'), event);

      await pressButton('Delete list');
      await pressButton('Delete');

      expect(await screen.findByText('No lists yet — create your first')).toBeOnTheScreen();
    },
  );

  it('remains when the deletion is cancelled', async () => {
    await chooseMenuItem('Delete list');

    await pressButton('Cancel');

    expect(await findTask('Open task')).toBeOnTheScreen();
  });

  it('says so when another device deletes it', async () => {
    await openList('Home');

    await user.applyMutation('deleteList', listId);

    expect(await screen.findByText('This list was deleted')).toBeOnTheScreen();
  });
});
