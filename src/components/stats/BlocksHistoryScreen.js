import { getLocalDate } from '@focus-buddy-do/functions/domain/timezones';
import { StyleSheet, View } from 'react-native';
import { useBlocksHistory } from '../../hooks/useBlocksHistory';
import { useCalendar } from '../../hooks/useCalendar';
import { useIsOffline } from '../../hooks/useSync';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionList } from '../../ui/SectionList';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { SPACING } from '../../ui/theme';
import { formatRelativeDate } from '../../utils/formatDates';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { LedgerRow } from './LedgerRow';

const renderEntry = (entry) => <LedgerRow entry={entry} />;

function groupEntriesByDate(entries, calendar) {
  const sections = [];
  for (const entry of entries) {
    const date = getLocalDate(entry.createdAt, calendar.timezone);
    if (sections.at(-1)?.id !== date) {
      sections.push({ id: date, title: formatRelativeDate(date, calendar), items: [] });
    }
    sections.at(-1).items.push(entry);
  }
  return sections;
}

function NextPageStatus({ hasFailed, onRetry }) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <Banner icon="wifiOff" message="You're offline" detail="More loads when you reconnect" />
    );
  }
  if (!hasFailed) return <SkeletonRows />;
  return (
    <Banner
      tone="danger"
      icon="circleAlert"
      message="Couldn't load earlier history."
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}

export function BlocksHistoryScreen({ navigation }) {
  const calendar = useCalendar();
  const { entries, hasMore, hasFailed, loadNextPage } = useBlocksHistory();

  return (
    <Screen header={<ScreenHeader title="Blocks history" onBack={navigation.goBack} />}>
      {entries.length === 0 ? (
        <HistoryPlaceholder isLoaded={!hasMore} hasFailed={hasFailed} onRetry={loadNextPage} />
      ) : (
        <SectionList
          sections={groupEntriesByDate(entries, calendar)}
          renderItem={renderEntry}
          onEndReached={hasMore && !hasFailed ? loadNextPage : undefined}
          ListFooterComponent={
            <View style={styles.footer}>
              {hasMore && <NextPageStatus hasFailed={hasFailed} onRetry={loadNextPage} />}
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: SPACING.md },
});
