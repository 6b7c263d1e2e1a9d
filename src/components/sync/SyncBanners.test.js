import { fireEvent, render, screen } from '@testing-library/react-native';
import { syncActions } from '../../stores/syncActions';
import { useSyncStatusStore } from '../../stores/syncStatusStore';
import { SyncBanners } from './SyncBanners';

it('marks Retry as busy while the retry is running', async () => {
  jest.spyOn(syncActions, 'retrySave').mockReturnValue(new Promise(() => {}));
  useSyncStatusStore.setState({ isSaveDelayed: true, pendingCount: 1 });
  render(<SyncBanners />);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Retry', busy: true })).toBeOnTheScreen();
});
