import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, ROW_LAYOUT } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TaskDetails } from '../tasks/TaskDetails';

/** A row of the task picker. `details` are the items of TaskDetails. */
export function PickerRow({ label, title, details, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        <TaskDetails details={details} />
      </View>
      <View style={styles.playIcon}>
        <Icon name="play" size={16} color="primary" isFilled />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { ...ROW_LAYOUT, paddingVertical: 11 },
  text: { flex: 1, gap: 2 },
  playIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySoft,
  },
}));
