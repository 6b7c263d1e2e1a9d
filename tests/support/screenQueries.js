import { screen, waitFor } from '@testing-library/react-native';

export const findButton = (name, state) => screen.findByRole('button', { name, ...state });
export const findHeading = (name) => screen.findByRole('heading', { name });
export const findTask = (name, state) => screen.findByRole('checkbox', { name, ...state });

export function findBalance(amount) {
  return screen.findByLabelText(new RegExp(`^Balance: ${amount} Block`));
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/**
 * Waits until the screen's task rows, each as "title, detail, …", are `expectedRows` in any order.
 * FlashList recycles cells, so the order of the elements is not the displayed order.
 */
export function waitForTaskRows(expectedRows) {
  return waitFor(() => {
    const rows = screen.queryAllByRole('button', { name: /^Edit / });
    const rowTexts = rows.map((row) => row.props.accessibilityLabel.replace('Edit ', ''));
    expect(rowTexts.sort()).toEqual(expectedRows.toSorted());
  });
}
