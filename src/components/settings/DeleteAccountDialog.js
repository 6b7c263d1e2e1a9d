import { DELETE_CONFIRMATION } from '@focus-buddy-do/functions/domain/accounts';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSessionActions } from '../../hooks/useSession';
import { useIsOffline } from '../../hooks/useSync';
import { Banner } from '../../ui/Banner';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { TextField } from '../../ui/TextField';
import { getErrorMessage } from '../../utils/callableErrors';

export function DeleteAccountDialog({ onClose }) {
  const isOffline = useIsOffline();
  const deletion = useAsyncAction(useSessionActions().deleteAccount);
  const [confirmation, setConfirmation] = useState('');
  // Choosing a keyboard suggestion appends a space.
  const isConfirmed = confirmation.trim() === DELETE_CONFIRMATION;

  return (
    <ConfirmDialog
      title="Delete your account?"
      message="Your lists, Blocks, posters and streak go for good. Buddies keep a copy of shared lists, and your messages show as “Deleted user”."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      isConfirmDisabled={!isConfirmed || isOffline}
      isBusy={deletion.isBusy}
      error={deletion.error && !isOffline && getErrorMessage(deletion.error)}
      onConfirm={deletion.runAction}
      onCancel={onClose}
    >
      <TextField
        label={`Type ${DELETE_CONFIRMATION} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {isOffline && (
        <Banner
          icon="wifiOff"
          message="You're offline"
          detail="Deleting your account needs a connection"
        />
      )}
    </ConfirmDialog>
  );
}
