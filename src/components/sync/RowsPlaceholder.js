import { useIsOffline } from '../../hooks/useSync';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { ReconnectButton } from './ReconnectButton';

/** The loading and error states of rows that the device has never downloaded. */
export function RowsPlaceholder({ errorTitle, skeletonStyle }) {
  if (!useIsOffline()) return <SkeletonRows style={skeletonStyle} />;
  return (
    <EmptyState
      isCompact
      illustration="sleeping"
      title={errorTitle}
      message="They'll appear as soon as you're connected."
    >
      <ReconnectButton />
    </EmptyState>
  );
}
