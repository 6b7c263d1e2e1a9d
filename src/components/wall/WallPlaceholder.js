import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSyncActions } from '../../hooks/useSync';
import { Card } from '../../ui/Card';
import { Skeleton } from '../../ui/Skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { POSTER_ASPECT_RATIO } from '../../utils/wall/wallGeometry';
import { WallEmptyState } from './WallEmptyState';

const FAILURE_TEXTS = {
  offline: { title: "You're offline", message: 'Posters will load as soon as you reconnect.' },
  failed: { title: "Couldn't load the posters", message: 'Your Blocks and your wall are safe.' },
};

function CardSkeleton() {
  return (
    <Card isPadded={false} style={styles.card}>
      <Skeleton radius={RADIUS.input} style={styles.image} />
      <Skeleton width="70%" height={16} />
      <Skeleton width="50%" height={12} />
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.input} />
    </Card>
  );
}

function WallSkeleton({ isGrid }) {
  return (
    <View accessible role="progressbar" aria-label="Loading posters" style={styles.skeleton}>
      {isGrid ? (
        [0, 1].map((rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <CardSkeleton />
            <CardSkeleton />
          </View>
        ))
      ) : (
        <Skeleton style={styles.panel} />
      )}
    </View>
  );
}

/** Replaces a section until the Wall's data has been downloaded once. */
export function WallPlaceholder({ loadState, isGrid }) {
  const { isBusy, runAction } = useAsyncAction(useSyncActions().retryConnection);
  if (loadState === 'loading') return <WallSkeleton isGrid={isGrid} />;
  return (
    <WallEmptyState
      illustration="sleeping"
      {...FAILURE_TEXTS[loadState]}
      action={{ label: 'Retry', isBusy, onPress: runAction }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, gap: SPACING.sm, padding: SPACING.sm },
  image: { aspectRatio: POSTER_ASPECT_RATIO },
  panel: { flex: 1, marginBottom: SPACING.lg },
});
