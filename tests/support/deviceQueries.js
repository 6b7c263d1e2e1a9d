import { waitFor } from '@testing-library/react-native';

const serializeStorage = (device) => JSON.stringify([...device.storage.items]);

/** Waits until the titles of the device's scheduled notifications, sorted, equal `titles`. */
export function waitForScheduledTitles(device, titles) {
  return waitFor(() => {
    const scheduledTitles = [...device.push.scheduled.values()].map(({ title }) => title);
    expect(scheduledTitles.sort()).toEqual(titles);
  });
}

/** Waits until no key or value in the device's storage contains `text`. */
export function waitForStorageWithout(device, text) {
  return waitFor(() => expect(serializeStorage(device)).not.toContain(text));
}

/** Waits until a key or value in the device's storage contains `text`. */
export function waitForStorageWith(device, text) {
  return waitFor(() => expect(serializeStorage(device)).toContain(text));
}
