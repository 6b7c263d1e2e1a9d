import { canExchangeBuild } from '@focus-buddy-do/functions/domain/wall';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useBuilds, useMarketItems } from '../../hooks/useWall';
import { Banner } from '../../ui/Banner';
import { useIsLargeText } from '../../ui/breakpoints';
import { SPACING } from '../../ui/theme';
import { OfflineStrip } from '../sync/OfflineStrip';
import { PosterCard } from './PosterCard';
import { WallEmptyState } from './WallEmptyState';

const CELL_PADDING = SPACING.md / 2;

function ActiveBuildBanner({ onOpenBuild }) {
  const { activeBuild } = useBuilds();
  if (!activeBuild) return null;
  const detail = canExchangeBuild(activeBuild)
    ? 'You can switch until you place a tile'
    : 'Finish it to pick another';
  return (
    <Banner
      tone="info"
      icon="image"
      message={`Building ${activeBuild.title}`}
      detail={detail}
      actions={[{ label: 'Continue', onPress: onOpenBuild }]}
      style={styles.banner}
    />
  );
}

export function MarketSection({ onOpenSection }) {
  const navigation = useNavigation();
  const items = useMarketItems();
  const columnCount = useIsLargeText() ? 1 : 2;
  const openBuild = () => onOpenSection('build');

  return (
    <>
      <OfflineStrip style={styles.offlineStrip} />
      {items.length === 0 ? (
        <WallEmptyState
          title="No posters yet"
          message="New posters will appear here. The Blocks you earn until then will keep."
          action={{ label: 'Go to my lists', onPress: () => navigation.navigate('Todo') }}
        />
      ) : (
        <FlashList
          data={items}
          numColumns={columnCount}
          keyExtractor={({ poster }) => poster.id}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <PosterCard {...item} onOpenBuild={openBuild} />
            </View>
          )}
          ListHeaderComponent={<ActiveBuildBanner onOpenBuild={openBuild} />}
          contentContainerStyle={styles.content}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offlineStrip: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING },
  banner: { marginHorizontal: CELL_PADDING, marginBottom: SPACING.md },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
});
