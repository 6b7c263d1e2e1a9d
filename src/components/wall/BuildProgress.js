import { getTileCount } from '@focus-buddy-do/functions/domain/wall';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useSync';
import { useBuildProgress, useWallActions } from '../../hooks/useWall';
import { MeasuredView } from '../../ui/MeasuredView';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { formatCount } from '../../utils/formatNumbers';
import { getFittedWidth, POSTER_ASPECT_RATIO } from '../../utils/wall/wallGeometry';
import { OfflineStrip } from '../sync/OfflineStrip';
import { EARN_BLOCKS_MESSAGE, EarnBlocksLink } from './EarnBlocksLink';
import { TileGrid } from './TileGrid';

/** Returns the height below which the build's tiles would be too small to tap. */
function getMinGridHeight({ cols, rows }) {
  return MIN_TOUCH_SIZE * Math.max(rows, cols / POSTER_ASPECT_RATIO);
}

function BuildHint({ remainingCost, isTileAffordable }) {
  if (remainingCost > 0 && !isTileAffordable) return <EarnBlocksLink />;
  return (
    <Text variant="caption" color="textMuted" align="center">
      {remainingCost > 0
        ? `Tap a grey tile to reveal it. ${formatCount(remainingCost, 'Block')} to go.`
        : 'Framing your poster…'}
    </Text>
  );
}

export function BuildProgress({ build }) {
  const isOffline = useIsOffline();
  const { placeTile } = useWallActions();
  const { revealedTiles, isTileAffordable } = useBuildProgress(build);
  const tileCount = getTileCount(build);
  const remainingCost = (tileCount - revealedTiles.length) * build.tileCost;

  function placeBuildTile(tileIndex) {
    const isAccepted = placeTile(build.id, tileIndex);
    AccessibilityInfo.announceForAccessibility(isAccepted ? 'Tile placed' : EARN_BLOCKS_MESSAGE);
    return isAccepted;
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
            {build.title}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            <Text variant="caption" weight="bold" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {revealedTiles.length} of {tileCount}
            </Text>{' '}
            tiles
          </Text>
        </View>
        <ProgressBar progress={revealedTiles.length / tileCount} />
      </View>
      <MeasuredView style={[styles.posterArea, { minHeight: getMinGridHeight(build) }]}>
        {(size) => (
          <TileGrid
            build={build}
            maxWidth={getFittedWidth(size, POSTER_ASPECT_RATIO)}
            revealedTiles={revealedTiles}
            isAffordable={isTileAffordable}
            isDisabled={isOffline}
            onPlace={placeBuildTile}
          />
        )}
      </MeasuredView>
      <View style={styles.footer}>
        {isOffline ? (
          <OfflineStrip />
        ) : (
          <BuildHint remainingCost={remainingCost} isTileAffordable={isTileAffordable} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  posterArea: { flexGrow: 1 },
  // The hints share one height, so that the tiles do not move between taps.
  footer: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
