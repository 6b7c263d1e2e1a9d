import { useSessionActions } from '../../hooks/useSession';
import { usePendingCount } from '../../hooks/useSync';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { formatCount } from '../../utils/formatNumbers';

function getDialogText(pendingCount) {
  if (pendingCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your lists are saved to your account. Reminders, drafts and unsent messages are removed from this phone.',
      confirmLabel: 'Sign out now',
    };
  }
  return {
    title: `${formatCount(pendingCount, 'change')} not synced yet`,
    message:
      "What hasn't synced stays on this phone and is saved the next time you sign in here with this account.",
    confirmLabel: 'Sign out anyway',
  };
}

export function SignOutDialog({ onClose }) {
  const { signOut } = useSessionActions();
  const pendingCount = usePendingCount();
  return (
    <ConfirmDialog
      {...getDialogText(pendingCount)}
      icon="logOut"
      cancelLabel="Stay signed in"
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
