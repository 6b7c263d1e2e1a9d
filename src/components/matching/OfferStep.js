import { hasAccepted } from '@focus-buddy-do/functions/domain/matches';
import { RESPONSE_TIMEOUT_MS } from '@focus-buddy-do/functions/domain/matching';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePartner } from '../../hooks/usePartner';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';
import { useServerTime } from '../../hooks/useServerTime';
import { useUserId } from '../../hooks/useSession';
import { useIsOffline } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { formatCount } from '../../utils/formatNumbers';
import { getMatchingErrorMessage } from '../../utils/matching/matchingErrors';
import { MatchingLayout } from './MatchingLayout';
import { PartnerCard } from './PartnerCard';
import { StepTitle } from './StepTitle';

function ResponseCountdown({ respondBy, isWaiting }) {
  const remainingMs = clamp(respondBy - useServerTime(), 0, RESPONSE_TIMEOUT_MS);
  const remainingText = formatCount(Math.ceil(remainingMs / 1000), 'second');
  return (
    <View style={styles.countdown}>
      <ProgressBar progress={remainingMs / RESPONSE_TIMEOUT_MS} />
      <Text
        role="timer"
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {isWaiting ? `You accepted · ${remainingText} left` : `${remainingText} to answer`}
      </Text>
    </View>
  );
}

/** A pending match, before and after the user accepts it. */
export function OfferStep({ match, onRespond, onCancel }) {
  useScreenWakeLock();
  const partner = usePartner(match.id);
  const isWaiting = hasAccepted(match, useUserId());
  const isOffline = useIsOffline();
  const [isAcceptSelected, setIsAcceptSelected] = useState(false);
  const { runAction, isBusy, error } = useAsyncAction((accepted) => {
    setIsAcceptSelected(accepted);
    return onRespond(accepted);
  });

  const footer = isWaiting ? (
    <Button label="Cancel" variant="outline" onPress={onCancel} />
  ) : (
    <ButtonRow>
      <Button
        label="Skip"
        variant="outline"
        isBusy={isBusy && !isAcceptSelected}
        disabled={isOffline}
        onPress={() => runAction(false)}
      />
      <Button
        label="Accept"
        isBusy={isBusy && isAcceptSelected}
        disabled={isOffline}
        onPress={() => runAction(true)}
      />
    </ButtonRow>
  );

  return (
    <MatchingLayout
      errorMessage={!isWaiting && getMatchingErrorMessage(error)}
      footer={footer}
      contentStyle={styles.content}
    >
      <StepTitle title={isWaiting ? `Waiting for ${partner.firstName}` : 'You found a buddy'} />
      <PartnerCard match={match}>
        <ResponseCountdown respondBy={match.respondBy} isWaiting={isWaiting} />
      </PartnerCard>
    </MatchingLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.lg },
  countdown: {
    alignSelf: 'stretch',
    gap: SPACING.md,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
});
