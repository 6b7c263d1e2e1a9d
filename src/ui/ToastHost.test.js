import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { showToast } from '../utils/toasts';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

function Page({ hasSheet }) {
  return (
    <>
      {hasSheet && <Sheet title="Repeat" />}
      <ToastHost />
    </>
  );
}

async function showToastOverSheet() {
  render(<Page hasSheet />);
  await screen.findByRole('heading', { name: 'Repeat' });
  showToast('Saved to Home');
}

it("displays a toast inside an open sheet's modal", async () => {
  await showToastOverSheet();

  const modal = screen.UNSAFE_getByType(Modal);
  expect(await within(modal).findByText('Saved to Home')).toBeOnTheScreen();
});

it('keeps the toast when its sheet closes', async () => {
  await showToastOverSheet();
  await screen.findByText('Saved to Home');

  screen.rerender(<Page />);

  expect(await screen.findByText('Saved to Home')).toBeOnTheScreen();
});

it('hides the toast when its action is pressed', async () => {
  render(<Page />);
  showToast('Task deleted', { label: 'Undo', onPress: jest.fn() });

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  await waitFor(() => expect(screen.queryAllByText('Task deleted').length).toBe(0));
});
