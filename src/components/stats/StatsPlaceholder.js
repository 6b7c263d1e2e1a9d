import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useSync';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton } from '../../ui/Skeleton';
import { RADIUS } from '../../ui/theme';
import { ReconnectButton } from '../sync/ReconnectButton';

/** The loading and error states of statistics that the device has never downloaded. */
export function StatsPlaceholder() {
  if (useIsOffline()) {
    return (
      <EmptyState
        illustration="sleeping"
        title="Couldn't load your stats"
        message="Your streak and Blocks are safe."
      >
        <ReconnectButton />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      <Skeleton height={156} radius={RADIUS.hero} />
      <View style={styles.tiles}>
        <Skeleton height={72} style={styles.tile} />
        <Skeleton height={72} style={styles.tile} />
        <Skeleton height={72} style={styles.tile} />
      </View>
      <Skeleton height={210} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
  tiles: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1 },
});
