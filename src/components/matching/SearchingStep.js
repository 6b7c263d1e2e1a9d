import { SEARCH_STATUSES, TIMEZONE_WIDENING_MS } from '@focus-buddy-do/functions/domain/matching';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { useServerTime } from '../../hooks/useServerTime';
import { useIsOffline } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatStopwatch } from '../../utils/formatNumbers';
import { TopicChip } from '../common/TopicChip';
import { FramedAvatar } from './FramedAvatar';
import { MatchingLayout } from './MatchingLayout';
import { PulsingRings } from './PulsingRings';
import { StepTitle } from './StepTitle';

const MAX_RINGS_SIZE = 320;

function getRequeueNotice({ status, matchId, skippedMatchId }) {
  if (status !== SEARCH_STATUSES.searching || matchId === null) return null;
  return matchId === skippedMatchId
    ? 'Skipped. Looking for someone else.'
    : "That buddy couldn't join. You're back in the queue.";
}

function SearchProgress({ enqueuedAt }) {
  const nowMs = useServerTime();
  const isOffline = useIsOffline();
  const elapsedMs = Math.max(0, nowMs - (enqueuedAt ?? nowMs));
  const scopeText = elapsedMs < TIMEZONE_WIDENING_MS ? 'near your timezone' : 'in every timezone';
  const elapsedText = formatStopwatch(Math.floor(elapsedMs / 1000));
  return (
    <Text color="textMuted" align="center">
      {isOffline ? 'Waiting for a connection' : `Looking ${scopeText}`}
      <Text color="textMuted" style={styles.elapsedTime}>{` · ${elapsedText}`}</Text>
    </Text>
  );
}

export function SearchingStep({ search, onCancel }) {
  // A locked phone stops polling, and the server then stops offering this user.
  useScreenWakeLock();
  const profile = useProfile();
  const ringsSize = Math.min(MAX_RINGS_SIZE, useWindowDimensions().height * 0.38);
  return (
    <MatchingLayout
      errorMessage={search.error && "Couldn't connect. Trying again…"}
      notice={getRequeueNotice(search)}
      footer={<Button label="Cancel" variant="outline" onPress={onCancel} />}
      contentStyle={styles.content}
    >
      <PulsingRings size={ringsSize}>
        <FramedAvatar isOwn person={profile} size={Math.round(ringsSize * 0.275)} />
      </PulsingRings>
      <StepTitle title="Searching…" />
      <SearchProgress enqueuedAt={search.enqueuedAt} />
      <TopicChip isSelected topic={search.topic} />
    </MatchingLayout>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  elapsedTime: { fontVariant: ['tabular-nums'] },
});
