import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from './userActions';

export const findSignInButton = () => screen.findByRole('button', { name: 'Continue with Google' });

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton(/^Sign out (now|anyway)$/);
  await findSignInButton();
}

/** Waits until the titles of the device's scheduled notifications, sorted, equal `titles`. */
export function waitForScheduledTitles(device, titles) {
  return waitFor(() => {
    const scheduledTitles = [...device.push.scheduled.values()].map(({ title }) => title);
    expect(scheduledTitles.sort()).toEqual(titles);
  });
}

/** Waits until no key or value in the device's storage contains `text`. */
export function waitForStorageWithout(device, text) {
  return waitFor(() => expect(JSON.stringify([...device.storage.items])).not.toContain(text));
}
