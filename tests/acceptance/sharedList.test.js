import { screen } from '@testing-library/react-native';
import { queryDocuments, readDocument } from '../support/adminDatabase.mjs';
import { startAppInConversation } from '../support/conversationActions';
import { createTestConversation } from '../support/testConversation.mjs';
import { startSignedInApp } from '../support/testDevice';
import { addTask, pressButton, toggleTask } from '../support/userActions';

let conversation;

beforeEach(async () => {
  conversation = await createTestConversation();
});

const findButton = (name) => screen.findByRole('button', { name });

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

  expect(await screen.findByLabelText('Balance: 1 Block')).toBeOnTheScreen();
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
