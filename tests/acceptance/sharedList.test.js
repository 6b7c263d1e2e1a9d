import { act, screen, waitFor } from '@testing-library/react-native';
import { queryDocuments, readDocument } from '../support/adminDatabase.mjs';
import { startAppInConversation } from '../support/conversationActions';
import { findBalance, findButton } from '../support/screenQueries';
import { createTestConversation } from '../support/testConversation.mjs';
import { startSignedInApp } from '../support/testDevice';
import { addTask, enterText, pressButton, toggleTask } from '../support/userActions';

let conversation;

beforeEach(async () => {
  conversation = await createTestConversation();
});

function createPartnerTask() {
  return conversation.partner.createTask({ listId: conversation.listId, title: 'Write API tests' });
}

it('names the partner on the shared list in the index', async () => {
  await startSignedInApp(conversation.user);

  expect(await findButton('Coding, shared with Jonas, 0 open of 0')).toHaveTextContent(/Jonas/);
});

it('credits the partner who completes a task that the user added', async () => {
  const { partner, listId } = conversation;
  await startAppInConversation(conversation);
  await pressButton('Shared list');
  await addTask('Fix the login form');
  await findButton('Edit Fix the login form, Added by you');
  const [task] = await queryDocuments('tasks', ['listId', '==', listId]);

  await partner.applyMutation('updateTask', task.id, { done: true });

  expect(await screen.findByText('Done by Jonas', {}, { timeout: 5000 })).toBeOnTheScreen();
  expect(await readDocument(`users/${partner.userId}`)).toMatchObject({ blocksBalance: 1 });
  expect(screen.getByLabelText('Balance: 0 Blocks')).toBeOnTheScreen();
});

it('credits the user who completes a task that the partner added', async () => {
  const task = await createPartnerTask();
  await startAppInConversation(conversation);
  await pressButton('Shared list');

  await toggleTask('Write API tests');

  expect(await findBalance(1)).toBeOnTheScreen();
  expect(await findButton('Edit Write API tests, Added by Jonas, Done by you')).toBeOnTheScreen();
  expect((await readDocument(`tasks/${task.id}`)).doneBy).toBe(conversation.user.userId);
});

it('announces a completed shared task in the conversation', async () => {
  const task = await createPartnerTask();
  await startAppInConversation(conversation);

  await conversation.partner.applyMutation('updateTask', task.id, { done: true });

  expect(await screen.findByText('Jonas finished “Write API tests”')).toBeOnTheScreen();
});

it('opens the private copy after the partner unmatches', async () => {
  await createPartnerTask();
  await startAppInConversation(conversation);
  await conversation.partner.callFunction('endMatch', { matchId: conversation.matchId });

  await pressButton('Your list');

  expect(await findButton('Edit Write API tests')).toBeOnTheScreen();
});

describe('while it is open above its conversation', () => {
  let device;

  beforeEach(async () => {
    device = await startAppInConversation(conversation);
    await pressButton('Shared list');
    await screen.findByText(/^Shared with Jonas/);
  });

  it('returns to the open conversation when its notification is tapped', async () => {
    const route = { name: 'Conversation', params: { matchId: conversation.matchId } };

    act(() => device.push.emitOpen({ userId: conversation.user.userId, route }));

    await screen.findByLabelText('Message Jonas');
    expect(screen.getAllByLabelText('Message Jonas', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });

  it('keeps the add-task draft when the partner unmatches', async () => {
    await enterText('Add a task', 'Fix the login');

    await conversation.partner.callFunction('endMatch', { matchId: conversation.matchId });

    await waitFor(() => expect(screen.queryByText(/^Shared with Jonas/)).toBeNull());
    expect(await screen.findByLabelText('Add a task')).toHaveDisplayValue('Fix the login');
  });
});
