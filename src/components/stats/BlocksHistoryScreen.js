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
import { groupLedgerEntries } from '../../utils/ledgerSections';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { LedgerRow } from './LedgerRow';

const renderEntry = (entry) => <LedgerRow entry={entry} />;

function createSections(entries, calendar) {
  return groupLedgerEntries(entries, calendar.timezone).map(({ date, items }) => ({
    id: date,
    title: formatRelativeDate(date, calendar),
    items,
  }));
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
          sections={createSections(entries, calendar)}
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
