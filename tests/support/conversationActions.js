import { findButton } from './screenQueries';
import { startSignedInApp } from './testDevice';
import { enterText, openTab, pressButton } from './userActions';

/** Opens the conversation of createTestConversation from any tab. */
export async function openConversation() {
  await openTab('Chat');
  await pressButton(/^Jonas Richter/);
  await findButton('Conversation options');
}

/** Resolves to the device. */
export async function startAppInConversation({ user }) {
  const device = await startSignedInApp(user);
  await openConversation();
  return device;
}

export async function submitMessage(text) {
  await enterText('Message Jonas', text);
  await pressButton('Send');
}

export async function selectMenuAction(label) {
  await pressButton('Conversation options');
  await pressButton(label);
}
