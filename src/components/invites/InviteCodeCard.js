import { formatInviteCode } from '@focus-buddy-do/functions/domain/invites';
import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function InviteCodeCard({ invite: { inviteCode, topic, expiresAt }, nowMs }) {
  return (
    <Card variant="hero" style={styles.card}>
      <Text variant="label" color="onHeroMuted" align="center">
        Your code · {getTopicLabel(topic)}
      </Text>
      <Text
        selectable
        adjustsFontSizeToFit
        aria-label={`Invite code: ${[...inviteCode].join(' ')}`}
        variant="title"
        color="onHero"
        align="center"
        numberOfLines={1}
        style={styles.code}
      >
        {formatInviteCode(inviteCode)}
      </Text>
      <Text variant="callout" color="onHeroMuted" align="center">
        Works once · expires in {formatDistanceStrict(expiresAt, nowMs)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: SPACING.xs, paddingVertical: 20 },
  code: { letterSpacing: 2 },
});
