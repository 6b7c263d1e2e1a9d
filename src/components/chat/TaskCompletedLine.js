import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

export const TaskCompletedLine = memo(function TaskCompletedLine({ message, partner }) {
  const styles = useStyles();
  const memberName = message.userId === partner.id ? partner.firstName : 'You';
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <Icon name="check" size={15} color="primary" />
        <Text variant="caption" weight="semibold" color="primary" style={styles.text}>
          {`${memberName} finished “${message.text}”`}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'center', paddingTop: 2, paddingBottom: 10 },
  pill: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primarySoft,
  },
  text: { flexShrink: 1 },
}));
