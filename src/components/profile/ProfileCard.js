import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { getTimezoneCity } from '../../utils/timezoneOptions';

export function ProfileCard({ onEdit }) {
  const profile = useProfile();
  const details = [...profile.topics.map(getTopicLabel), getTimezoneCity(profile.timezone)];
  return (
    <Card style={styles.card}>
      <Avatar person={profile} isOwn size={58} />
      <View style={styles.text}>
        <Text weight="bold" align="left" numberOfLines={2} style={styles.name}>
          {profile.displayName}
        </Text>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
      </View>
      <Button
        isCompact
        variant="soft"
        label="Edit"
        accessibilityLabel="Edit profile"
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  name: { fontSize: 18, lineHeight: 24 },
});
