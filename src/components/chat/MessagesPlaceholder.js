import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useSync';
import { Skeleton } from '../../ui/Skeleton';
import { SPACING } from '../../ui/theme';
import { ReconnectButton } from '../sync/ReconnectButton';
import { ConversationNotice } from './ConversationNotice';

const SKELETON_BUBBLES = [
  { width: '62%', height: 42, alignSelf: 'flex-start' },
  { width: '74%', height: 64, alignSelf: 'flex-end' },
  { width: '46%', height: 42, alignSelf: 'flex-end' },
  { width: '56%', height: 42, alignSelf: 'flex-start' },
];

/** The loading and error states of a conversation that has no messages on the device. */
export function MessagesPlaceholder() {
  if (useIsOffline()) {
    return (
      <ConversationNotice
        illustration="sleeping"
        title="Couldn't load messages"
        message="They'll appear as soon as you're connected."
      >
        <ReconnectButton />
      </ConversationNotice>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading messages" style={styles.skeleton}>
      {SKELETON_BUBBLES.map(({ width, height, alignSelf }) => (
        <Skeleton key={width} width={width} height={height} style={{ alignSelf }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.gutter,
    overflow: 'hidden',
  },
});
