import { MAX_ACTIVE_MATCH_COUNT } from '@focus-buddy-do/functions/domain/matches';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button';
import { NoticeStep } from './NoticeStep';

export function MatchLimitStep({ screenTitle }) {
  const navigation = useNavigation();
  return (
    <NoticeStep
      screenTitle={screenTitle}
      illustration="partners"
      title={`You already have ${MAX_ACTIVE_MATCH_COUNT} buddies`}
      message="That's the most at one time. To make room, open a conversation and choose Unmatch in its menu."
    >
      <Button label="See my buddies" onPress={() => navigation.popTo('Tabs', { screen: 'Chat' })} />
    </NoticeStep>
  );
}
