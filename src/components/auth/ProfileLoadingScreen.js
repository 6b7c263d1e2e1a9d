import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSessionActions } from '../../hooks/useSession';
import { useIsOffline, useSyncActions } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { RADIUS, SPACING } from '../../ui/theme';

/** Shown after sign-in until the server says whether the account has a profile. */
export function ProfileLoadingScreen() {
  const isOffline = useIsOffline();
  const { signOut } = useSessionActions();
  const retry = useAsyncAction(useSyncActions().retryConnection);

  if (isOffline) {
    const footer = (
      <>
        <Button label="Retry" isBusy={retry.isBusy} onPress={retry.runAction} />
        <Button label="Sign out" variant="outline" onPress={signOut} />
      </>
    );
    return (
      <Screen isScrollable footer={footer}>
        <EmptyState
          illustration="sleeping"
          title="You're offline"
          message="Connect once to load your account. After that, your lists work anywhere."
        />
      </Screen>
    );
  }
  return (
    <Screen contentStyle={styles.skeleton}>
      <Skeleton width={110} height={32} radius={RADIUS.checkbox} />
      <Skeleton height={114} radius={RADIUS.hero} />
      <SkeletonRows />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingTop: SPACING.md, paddingHorizontal: SPACING.gutter },
});
