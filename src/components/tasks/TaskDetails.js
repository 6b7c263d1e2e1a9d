import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { TaskTime } from '../timer/TaskTime';

const AVATAR_SIZE = 18;

function OwnAvatar() {
  return <Avatar person={useProfile()} isOwn size={AVATAR_SIZE} />;
}

const Detail = memo(function Detail({ text, icon, partner, isOwn, liveTime, color = 'textMuted' }) {
  return (
    <View style={styles.detail}>
      {partner && <Avatar person={partner} size={AVATAR_SIZE} />}
      {isOwn && <OwnAvatar />}
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text
        variant="caption"
        weight={color === 'textMuted' ? 'medium' : 'bold'}
        color={color}
        numberOfLines={1}
        style={[styles.text, liveTime && styles.liveTime]}
      >
        {liveTime ? <TaskTime {...liveTime} /> : text}
      </Text>
    </View>
  );
});

/** The line under a task's title. `details` is the value of useTaskDetails. */
export function TaskDetails({ details }) {
  if (details.length === 0) return null;
  return (
    <View style={styles.line}>
      {details.map(({ key, ...detail }) => (
        <Detail key={key} {...detail} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
  liveTime: { fontVariant: ['tabular-nums'] },
});
