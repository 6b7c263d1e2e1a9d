import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDatedTaskCounts } from '../../hooks/useDatedTasks';
import { useIsLoaded } from '../../hooks/useSync';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { formatCount } from '../../utils/formatNumbers';

const MAX_DISPLAYED_COUNT = 999;

function TileText(props) {
  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.text}
      {...props}
    />
  );
}

function TileCount({ taskCount }) {
  if (taskCount <= MAX_DISPLAYED_COUNT) return <TileText variant="heading">{taskCount}</TileText>;
  return (
    <TileText variant="callout" weight="extrabold">
      {MAX_DISPLAYED_COUNT}+
    </TileText>
  );
}

/** `routeName` is also the tile's label. */
function PlanningTile({ routeName, icon, taskCount }) {
  const navigation = useNavigation();
  const hasCount = useIsLoaded('tasks') && taskCount !== undefined;
  return (
    <Touchable
      label={hasCount ? `${routeName}, ${formatCount(taskCount, 'task')}` : routeName}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tile}
    >
      <Card isPadded={false} style={styles.card}>
        <View style={styles.countLine}>
          <Icon name={icon} size={20} color="primary" />
          {hasCount && <TileCount taskCount={taskCount} />}
        </View>
        <TileText variant="caption" weight="bold">
          {routeName}
        </TileText>
      </Card>
    </Touchable>
  );
}

export function PlanningTiles() {
  const { dueCount, upcomingCount } = useDatedTaskCounts();
  return (
    <View style={styles.tiles}>
      <PlanningTile routeName="Today" icon="sun" taskCount={dueCount} />
      <PlanningTile routeName="Upcoming" icon="calendarDays" taskCount={upcomingCount} />
      <PlanningTile routeName="Search" icon="search" />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.md },
  tile: { flex: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: 10,
    paddingLeft: SPACING.md,
  },
  countLine: {
    minHeight: 28,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.md,
  },
  text: { flexShrink: 1 },
});
