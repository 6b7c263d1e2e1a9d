import { useProfileActions } from '../../hooks/useProfile';
import { Button } from '../../ui/Button';
import { NoticeStep } from './NoticeStep';
import { SearchAlternatives } from './SearchAlternatives';

export function NotDiscoverableStep() {
  const { updateProfile } = useProfileActions();
  return (
    <NoticeStep
      title="You're hidden from matching"
      message="Turn on visibility to search. Buddies see only your name, photo and topics."
    >
      <Button
        label="Turn on visibility"
        icon="eye"
        onPress={() => updateProfile({ discoverable: true })}
      />
      <SearchAlternatives />
    </NoticeStep>
  );
}
