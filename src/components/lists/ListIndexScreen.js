import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useList, useListActions, useLists } from '../../hooks/useLists';
import { useIsLoaded } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { SectionList } from '../../ui/SectionList';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';
import { TabHeader } from '../common/TabHeader';
import { PlanningTiles } from '../planning/PlanningTiles';
import { TimezoneOfferBanner } from '../profile/TimezoneOfferBanner';
import { RowsPlaceholder } from '../sync/RowsPlaceholder';
import { SyncBanners } from '../sync/SyncBanners';
import { DailyGoalCard } from './DailyGoalCard';
import { ListMenu } from './ListMenu';
import { ListNameSheet } from './ListNameSheet';
import { ListRow } from './ListRow';

function NoListsContent({ onCreateList, onPlanToday, onImport }) {
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <SyncBanners />
      <EmptyState
        title="No lists yet — create your first"
        message="Every task you finish earns Blocks for your poster wall."
      >
        <Button label="New list" icon="plus" onPress={onCreateList} />
        <View style={styles.secondaryActions}>
          <TextButton label="Plan today" icon="sun" color="textMuted" onPress={onPlanToday} />
          <TextButton label="Import tasks" icon="download" color="textMuted" onPress={onImport} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

function IndexHeader({ onCreateList }) {
  return (
    <>
      <SyncBanners />
      <TimezoneOfferBanner />
      <DailyGoalCard />
      <PlanningTiles />
      <SectionHeader
        title="My lists"
        action={<TextButton label="New list" icon="plus" onPress={onCreateList} />}
      />
    </>
  );
}

export function ListIndexScreen({ navigation }) {
  const { privateLists, sharedLists } = useLists();
  const { createList } = useListActions();
  const isEmpty = useIsLoaded('lists') && privateLists.length + sharedLists.length === 0;
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = () => setIsCreating(true);
  const [menuListId, setMenuListId] = useState(null);
  const menuList = useList(menuListId);
  const closeMenu = () => setMenuListId(null);

  async function saveList(name) {
    const listId = await createList(name);
    setIsCreating(false);
    navigation.navigate('ListDetail', { listId });
  }

  return (
    <Screen header={<TabHeader title="To-Do" />}>
      {isEmpty ? (
        <NoListsContent
          onCreateList={startCreating}
          onPlanToday={() => navigation.navigate('Today')}
          onImport={() => navigation.navigate('ImportExport')}
        />
      ) : (
        <SectionList
          sections={[
            { id: 'private', items: privateLists },
            { id: 'shared', title: 'Shared', items: sharedLists },
          ]}
          renderItem={(list) => <ListRow list={list} onOpenMenu={setMenuListId} />}
          ListHeaderComponent={<IndexHeader onCreateList={startCreating} />}
          ListEmptyComponent={<RowsPlaceholder errorTitle="Couldn't load your lists" />}
        />
      )}
      {menuList && <ListMenu list={menuList} onDelete={closeMenu} onClose={closeMenu} />}
      {isCreating && (
        <ListNameSheet
          title="New list"
          submitLabel="Create list"
          onSubmit={saveList}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
