import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSaveFailure, useSyncActions, useUnreadableEditCount } from '../../hooks/useSync';
import { Banner } from '../../ui/Banner';
import { SPACING } from '../../ui/theme';
import { formatCount } from '../../utils/formatNumbers';
import { OfflineStrip } from './OfflineStrip';
import { RejectedEditsSheet } from './RejectedEditsSheet';

const SAVE_FAILED_MESSAGE = "Couldn't save. Your edit is safe here.";
const STORAGE_FAILED_MESSAGE = "Couldn't save on this phone. Free up space and keep the app open.";

function RetryBanner({ saveFailure }) {
  const retry = useAsyncAction(useSyncActions().retrySave);
  const [isReviewing, setIsReviewing] = useState(false);
  const retryAction = { label: 'Retry', isBusy: retry.isBusy, onPress: retry.runAction };
  const reviewAction = { label: 'Review', onPress: () => setIsReviewing(true) };
  return (
    <>
      <Banner
        tone="danger"
        icon="circleAlert"
        message={saveFailure === 'storage' ? STORAGE_FAILED_MESSAGE : SAVE_FAILED_MESSAGE}
        actions={saveFailure === 'rejected' ? [reviewAction, retryAction] : [retryAction]}
        style={styles.banner}
      />
      {isReviewing && <RejectedEditsSheet onClose={() => setIsReviewing(false)} />}
    </>
  );
}

function UnreadableEditsBanner() {
  const { discardUnreadableEdits } = useSyncActions();
  const editCount = useUnreadableEditCount();
  if (editCount === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="circleAlert"
      message={`Couldn't read ${formatCount(editCount, 'change')} saved on this phone. Check your latest edits.`}
      actions={[{ label: 'Dismiss', onPress: discardUnreadableEdits }]}
      style={styles.banner}
    />
  );
}

/** The offline strip and the failure banners, each with a bottom margin. Usually renders nothing. */
export function SyncBanners() {
  const saveFailure = useSaveFailure();
  return (
    <>
      <OfflineStrip style={styles.banner} />
      {saveFailure && <RetryBanner key={saveFailure} saveFailure={saveFailure} />}
      <UnreadableEditsBanner />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
