import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { findButton } from './screenQueries';

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const pressButton = (name) => pressControl('button', name);
export const toggleTask = (title) => pressControl('checkbox', title);

const startsWith = (prefix) => new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);

export const openTab = (title) => pressControl('tab', startsWith(title));
export const openList = (listName) => pressButton(startsWith(`${listName},`));
export const openTask = (title) => pressButton(startsWith(`Edit ${title}`));

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Takes effect at the next render. */
export function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selectValue) => selectValue({ isVisible, height: 0 }));
}

export async function addTask(text) {
  await enterText(/^Add a task/, text);
  await pressButton('Add task');
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton(/^Sign out (now|anyway)$/);
  await findButton('Continue with Google');
}
