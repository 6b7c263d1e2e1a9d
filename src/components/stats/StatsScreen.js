import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { useStatistics } from '../../hooks/useStatistics';
import { useStreak } from '../../hooks/useStreak';
import { useIsLoaded } from '../../hooks/useSync';
import { useIsLargeText } from '../../ui/breakpoints';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../common/TabHeader';
import { OfflineStrip } from '../sync/OfflineStrip';
import { CompletionCard } from './CompletionCard';
import { FirstTaskCard } from './FirstTaskCard';
import { FocusWeekCard } from './FocusWeekCard';
import { StatsPlaceholder } from './StatsPlaceholder';
import { StatTile } from './StatTile';
import { StreakCard } from './StreakCard';

function StatsContent({ navigation }) {
  const { blocksBalance, blocksEarnedTotal, focusSecTotal } = useProfile();
  const { lastStreakDate } = useStreak();
  const { streakDays, weekDays, completionPoints } = useStatistics();
  const weekDoneCount = weekDays.reduce((sum, { doneCount }) => sum + doneCount, 0);
  const isLargeText = useIsLargeText();
  const tileRowStyle = [styles.tiles, isLargeText && styles.wrappingTiles];

  return (
    <>
      <StreakCard days={streakDays} />
      <View style={tileRowStyle}>
        <StatTile label="Done today" value={completionPoints.at(-1).doneCount} />
        <StatTile label="This week" value={weekDoneCount} />
        <StatTile label="Focus minutes" value={secondsToMinutes(focusSecTotal)} />
      </View>
      {lastStreakDate === null ? (
        <FirstTaskCard onPress={() => navigation.navigate('Todo')} />
      ) : (
        <CompletionCard points={completionPoints} />
      )}
      <View style={tileRowStyle}>
        <StatTile isBlocks label="Total Blocks earned" value={blocksEarnedTotal} />
        <StatTile isBlocks label="Current balance" value={blocksBalance} />
      </View>
      <RowGroup>
        <Row
          icon="clock"
          label="Blocks history"
          onPress={() => navigation.navigate('BlocksHistory')}
        />
      </RowGroup>
      <FocusWeekCard days={weekDays} />
    </>
  );
}

export function StatsScreen({ navigation }) {
  const isLoaded = useIsLoaded('dailyStats');
  return (
    <Screen isScrollable header={<TabHeader title="Stats" />} contentStyle={styles.content}>
      <OfflineStrip />
      {isLoaded ? <StatsContent navigation={navigation} /> : <StatsPlaceholder />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  tiles: { flexDirection: 'row', gap: 10 },
  wrappingTiles: { flexWrap: 'wrap' },
});
