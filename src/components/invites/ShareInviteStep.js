import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useInviteActions, useInviteMatch } from '../../hooks/useInvites';
import { useServerTime } from '../../hooks/useServerTime';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { SPACING } from '../../ui/theme';
import { MatchingLayout } from '../matching/MatchingLayout';
import { NoticeStep } from '../matching/NoticeStep';
import { PartnerCard } from '../matching/PartnerCard';
import { StepTitle } from '../matching/StepTitle';
import { InviteCodeCard } from './InviteCodeCard';

function InviteAcceptedStep({ match }) {
  const navigation = useNavigation();
  const openConversation = () => navigation.replace('Conversation', { matchId: match.id });
  return (
    <MatchingLayout
      title="Invite a friend"
      footer={<Button label="Say hello" icon="messageCircle" onPress={openConversation} />}
      contentStyle={styles.acceptedContent}
    >
      <StepTitle title="Your friend joined" />
      <PartnerCard match={match} />
    </MatchingLayout>
  );
}

function InviteExpiredStep({ onCreateAnother }) {
  return (
    <NoticeStep
      screenTitle="Invite a friend"
      title="Your invite has expired"
      message="Send your friend a new code."
    >
      <Button label="New code" onPress={onCreateAnother} />
    </NoticeStep>
  );
}

export function ShareInviteStep({ invite, onCreateAnother }) {
  const match = useInviteMatch(invite.inviteCode);
  const nowMs = useServerTime({ isTicking: !match });
  const { shareInvite } = useInviteActions();
  const { runAction, error } = useAsyncAction(() => shareInvite(invite.inviteCode));
  if (match) return <InviteAcceptedStep match={match} />;
  if (nowMs >= invite.expiresAt) return <InviteExpiredStep onCreateAnother={onCreateAnother} />;

  const footer = (
    <ButtonRow>
      <Button label="New code" variant="soft" onPress={onCreateAnother} />
      <Button label="Share" accessibilityLabel="Share invite" icon="share" onPress={runAction} />
    </ButtonRow>
  );
  return (
    <MatchingLayout
      title="Invite a friend"
      errorMessage={error && "Couldn't share the invite. Select the code to copy it."}
      footer={footer}
    >
      <EmptyState
        illustration="partners"
        title="Your invite is ready"
        message="We'll tell you when they join."
      >
        <InviteCodeCard invite={invite} nowMs={nowMs} />
      </EmptyState>
    </MatchingLayout>
  );
}

const styles = StyleSheet.create({
  acceptedContent: { justifyContent: 'center', gap: SPACING.lg },
});
