import { useSessionActions } from '../../hooks/useSession';
import { usePendingCount } from '../../hooks/useSync';
import { useOpenSession } from '../../hooks/useTimer';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { formatCount } from '../../utils/formatNumbers';

function getDialogText(pendingCount, session) {
  const consequences = `${session ? 'Your timer stops. ' : ''}Reminders, drafts and unsent messages are removed from this phone.`;
  if (pendingCount === 0) {
    return {
      title: 'Sign out?',
      message: `Your lists are saved to your account. ${consequences}`,
      confirmLabel: 'Sign out now',
    };
  }
  return {
    title: `${formatCount(pendingCount, 'change')} not synced yet`,
    message: `Your changes stay on this phone and are saved the next time you sign in here with this account. ${consequences}`,
    confirmLabel: 'Sign out anyway',
  };
}

export function SignOutDialog({ onClose }) {
  const { signOut } = useSessionActions();
  const pendingCount = usePendingCount();
  const session = useOpenSession();
  return (
    <ConfirmDialog
      {...getDialogText(pendingCount, session)}
      icon="logOut"
      cancelLabel="Stay signed in"
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
