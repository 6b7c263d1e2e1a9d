import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSafetyActions } from '../../hooks/useSafety';
import { useIsOffline } from '../../hooks/useSync';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { getErrorMessage } from '../../utils/callableErrors';
import { showToast } from '../../utils/toasts';
import { OfflineStrip } from '../sync/OfflineStrip';

/** Confirms `sendRequest`, which needs the server. It closes only after the request succeeds. */
function RequestDialog({ sendRequest, successMessage, onClose, ...dialogProps }) {
  const isOffline = useIsOffline();
  const { isBusy, error, runAction } = useAsyncAction(async () => {
    await sendRequest();
    onClose();
    showToast(successMessage);
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isBusy={isBusy}
      isConfirmDisabled={isOffline}
      error={!isOffline && error && getErrorMessage(error)}
      onConfirm={runAction}
      onCancel={onClose}
    >
      <OfflineStrip />
    </ConfirmDialog>
  );
}

export function UnmatchDialog({ match, partner, onClose }) {
  const { endMatch } = useSafetyActions();
  return (
    <RequestDialog
      icon="userX"
      title={`Unmatch from ${partner.firstName}?`}
      message="The conversation becomes read-only, and you each keep a private copy of the shared list."
      confirmLabel="Unmatch"
      sendRequest={() => endMatch(match.id)}
      successMessage="Unmatched. Your copy of the list is in To-Do."
      onClose={onClose}
    />
  );
}

export function BlockDialog({ match, partner, isAfterReport, onClose }) {
  const { blockPartner } = useSafetyActions();
  const question = `Block ${partner.firstName}?`;
  const consequences = [
    match.state === 'active' && 'This ends the conversation, and you each keep a copy of the list.',
    `You won't be matched again, and ${partner.firstName} isn't told about the block.`,
  ];
  return (
    <RequestDialog
      icon="ban"
      title={isAfterReport ? `Report sent. ${question}` : question}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel="Block"
      cancelLabel={isAfterReport ? 'Not now' : 'Cancel'}
      sendRequest={() => blockPartner(match.id)}
      successMessage={`${partner.firstName} is blocked`}
      onClose={onClose}
    />
  );
}
