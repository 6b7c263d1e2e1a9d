import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSyncActions } from '../../hooks/useSync';
import { SPACING } from '../../ui/theme';
import { WallEmptyState } from './WallEmptyState';

const FAILURE_TEXTS = {
  offline: { title: "You're offline", message: 'Posters will load as soon as you reconnect.' },
  failed: { title: "Couldn't load the posters", message: 'Your Blocks and your wall are safe.' },
};

/** Replaces a section until the Wall's data has been downloaded once. `children` are its skeleton. */
export function WallPlaceholder({ loadState, children }) {
  const { isBusy, runAction } = useAsyncAction(useSyncActions().retryConnection);
  if (loadState === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading posters" style={styles.skeleton}>
        {children}
      </View>
    );
  }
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
});
