import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../ui/breakpoints';
import { Card } from '../../ui/Card';
import { MeasuredView } from '../../ui/MeasuredView';
import { Skeleton } from '../../ui/Skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { getFittedWidth, getSlotRects, POSTER_ASPECT_RATIO } from '../../utils/wall/wallGeometry';

const TILE_ROW_INDEXES = [0, 1, 2, 3];
const TILE_COLUMN_INDEXES = [0, 1, 2];

function PosterCardSkeleton() {
  return (
    <Card isPadded={false} style={styles.card}>
      <Skeleton radius={RADIUS.input} style={styles.poster} />
      <Skeleton width="70%" height={16} />
      <Skeleton width="50%" height={12} />
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.input} />
    </Card>
  );
}

export function MarketSkeleton() {
  const isLargeText = useIsLargeText();
  return [0, 1].map((rowIndex) => (
    <View key={rowIndex} style={styles.cardRow}>
      <PosterCardSkeleton />
      {!isLargeText && <PosterCardSkeleton />}
    </View>
  ));
}

function TileGridSkeleton({ width }) {
  return (
    <View style={[styles.poster, styles.tileGrid, { width }]}>
      {TILE_ROW_INDEXES.map((rowIndex) => (
        <View key={rowIndex} style={styles.tileRow}>
          {TILE_COLUMN_INDEXES.map((columnIndex) => (
            <Skeleton key={columnIndex} radius={RADIUS.input} style={styles.fill} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function BuildSkeleton() {
  return (
    <>
      <Skeleton width="45%" height={24} />
      <Skeleton height={6} />
      <MeasuredView style={styles.gridArea}>
        {(size) => <TileGridSkeleton width={getFittedWidth(size, POSTER_ASPECT_RATIO)} />}
      </MeasuredView>
    </>
  );
}

function SlotSkeleton({ x, y, ...size }) {
  return <Skeleton {...size} radius={6} style={[styles.slot, { left: x, top: y }]} />;
}

export function MyWallSkeleton() {
  return (
    <MeasuredView style={styles.gridArea}>
      {(size) => getSlotRects(size).map((rect, index) => <SlotSkeleton key={index} {...rect} />)}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cardRow: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, gap: SPACING.sm, padding: SPACING.sm },
  poster: { aspectRatio: POSTER_ASPECT_RATIO },
  // The margin is the height of the hint or tray below the loaded grid.
  gridArea: { flex: 1, marginBottom: 68 },
  tileGrid: { gap: SPACING.xs },
  tileRow: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  slot: { position: 'absolute' },
});
