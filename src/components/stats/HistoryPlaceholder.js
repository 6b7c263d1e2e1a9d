import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { SPACING } from '../../ui/theme';

function PlaceholderContent({ isLoaded, hasFailed, onRetry }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  if (isLoaded) {
    return (
      <EmptyState
        title="No Blocks yet"
        message="Each task you finish earns 1 Block, or 2 if it's important."
      >
        <Button
          label="Go to my lists"
          onPress={() => navigation.popTo('Tabs', { screen: 'Todo' })}
        />
      </EmptyState>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        illustration="sleeping"
        title="You're offline"
        message="Your history will load as soon as you reconnect."
      />
    );
  }
  if (!hasFailed) return <SkeletonRows />;
  return (
    <EmptyState
      illustration="sleeping"
      title="Couldn't load your history"
      message="Your Blocks are safe."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

/** The loading, offline, error and empty states of a Blocks history with no entry to show. */
export function HistoryPlaceholder(props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
