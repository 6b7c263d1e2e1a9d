import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

/** Asks before the screen is left while `hasChanges`, and closes the screen once `isFinished`. */
export function FormExitGuard({ hasChanges, isFinished }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      icon="penLine"
      title="Discard your changes?"
      message="You haven't saved them yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
