import { act, renderHook } from '@testing-library/react-native';
import { playSuccessHaptic } from '../services/haptics';
import { useCalendarStore } from '../stores/calendarStore';
import { useDocumentStore } from '../stores/documentStore';
import { useSyncStatusStore } from '../stores/syncStatusStore';
import { useDailyGoalHaptic } from './useDailyGoal';

jest.mock('../services/haptics');

function deliverDoneCount(doneCount) {
  act(() => {
    useDocumentStore.setState({ dailyStats: { '2027-01-12': { doneCount } } });
    useSyncStatusStore.setState({ loadedCollections: ['dailyStats'] });
  });
}

beforeEach(() => {
  playSuccessHaptic.mockClear();
  useCalendarStore.setState({ today: '2027-01-12' });
  useDocumentStore.setState({ users: { maya: { dailyGoal: 3 } }, dailyStats: {} });
  useSyncStatusStore.setState({ loadedCollections: [] });
  renderHook(useDailyGoalHaptic);
});

it('plays the haptic when a completion reaches the goal', () => {
  deliverDoneCount(2);

  deliverDoneCount(3);

  expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
});

it('plays no haptic when the first download is already at the goal', () => {
  deliverDoneCount(3);

  expect(playSuccessHaptic).not.toHaveBeenCalled();
});
