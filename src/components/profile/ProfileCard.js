import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PersonRow } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';
import { getTimezoneCity } from '../../utils/timezoneOptions';

export function ProfileCard({ onEdit }) {
  const profile = useProfile();
  const details = [...profile.topics.map(getTopicLabel), getTimezoneCity(profile.timezone)];
  const button = (
    <Button
      isCompact
      variant="soft"
      label="Edit"
      accessibilityLabel="Edit profile"
      onPress={onEdit}
    />
  );
  return (
    <Card>
      <PersonRow avatar={<Avatar person={profile} isOwn size={58} />} button={button}>
        <Text weight="bold" align="left" numberOfLines={2} style={styles.name}>
          {profile.displayName}
        </Text>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
      </PersonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 18, lineHeight: 24 },
});
