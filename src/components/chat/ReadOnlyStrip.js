import { StyleSheet, View } from 'react-native';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';

/** Replaces the composer once the match has ended. A draft stays available for copying. */
export function ReadOnlyStrip({ matchId }) {
  const [draft, setDraft] = useMessageDraft(matchId);
  return (
    <>
      {draft.trim() !== '' && (
        <View style={styles.draft}>
          <View style={styles.draftText}>
            <Text variant="label" color="textMuted">
              Unsent draft
            </Text>
            <Text selectable variant="callout" numberOfLines={3}>
              {draft}
            </Text>
          </View>
          <TextButton label="Discard" onPress={() => setDraft('')} />
        </View>
      )}
      <Banner icon="lock" message="This conversation has ended" detail="Read-only" />
    </>
  );
}

const styles = StyleSheet.create({
  draft: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  draftText: { flex: 1, gap: 2 },
});
