import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBlockedUsers } from '../../hooks/useBlockedUsers';
import { useIsOffline } from '../../hooks/useSync';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { Footnote } from '../../ui/Footnote';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SPACING } from '../../ui/theme';
import { getErrorMessage } from '../../utils/callableErrors';
import { OfflineStrip } from '../sync/OfflineStrip';
import { RowsPlaceholder } from '../sync/RowsPlaceholder';
import { BlockedUserRow } from './BlockedUserRow';

function UnblockDialog({ blockedUser, onClose }) {
  const { unblockUser } = useBlockedUsers();
  const isOffline = useIsOffline();
  const { runAction, isBusy, error } = useAsyncAction(async () => {
    await unblockUser(blockedUser);
    onClose();
  });
  return (
    <ConfirmDialog
      isDestructive={false}
      icon="userPlus"
      title={`Unblock ${blockedUser.displayName}?`}
      message="You could be matched with each other again. Your old conversation stays closed."
      confirmLabel="Yes, unblock"
      // A Firestore write does not fail offline: it stays pending until the connection returns.
      isBusy={isBusy && !isOffline}
      isConfirmDisabled={isOffline}
      error={error && getErrorMessage(error)}
      onConfirm={runAction}
      onCancel={onClose}
    >
      <OfflineStrip />
    </ConfirmDialog>
  );
}

function BlockedUserList({ onUnblock }) {
  const { blockedUsers, isLoaded } = useBlockedUsers();
  const isOffline = useIsOffline();
  if (!isLoaded) return <RowsPlaceholder errorTitle="Couldn't load your blocked users" />;
  if (blockedUsers.length === 0) {
    return (
      <EmptyState
        illustration="partners"
        title="Nobody is blocked"
        message="If someone bothers you, block them from the menu in your conversation."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {blockedUsers.map((blockedUser) => (
          <BlockedUserRow
            key={blockedUser.blockId}
            blockedUser={blockedUser}
            isDisabled={isOffline}
            onUnblock={() => onUnblock(blockedUser)}
          />
        ))}
      </RowGroup>
      <Footnote>You are never matched with anyone here, and they are not told.</Footnote>
    </>
  );
}

export function BlockedUsersScreen({ navigation }) {
  const [selectedUser, setSelectedUser] = useState(null);
  return (
    <Screen isScrollable header={<ScreenHeader title="Blocked users" onBack={navigation.goBack} />}>
      <OfflineStrip style={styles.banner} />
      <BlockedUserList onUnblock={setSelectedUser} />
      {selectedUser && (
        <UnblockDialog blockedUser={selectedUser} onClose={() => setSelectedUser(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
