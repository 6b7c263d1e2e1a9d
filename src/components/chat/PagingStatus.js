import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { SPACING, useTheme } from '../../ui/theme';
import { hasOlderMessages } from '../../utils/chat/loadedMessages';

/** The top of the message list. It has the same height in every state, so that no row shifts. */
export function PagingStatus({ history }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {history.pagingStatus === 'failed' ? (
        <Banner
          icon="circleAlert"
          message="Couldn't load earlier messages"
          actions={[{ label: 'Retry', onPress: history.loadOlderMessages }]}
        />
      ) : (
        hasOlderMessages(history.messages) && (
          <ActivityIndicator aria-label="Loading earlier messages" color={colors.primary} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 76, justifyContent: 'center', paddingVertical: SPACING.sm },
});
