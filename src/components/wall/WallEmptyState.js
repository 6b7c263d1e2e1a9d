import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SPACING } from '../../ui/theme';

/** Fills a section, and scrolls when large text needs it to. `action` has the button's props. */
export function WallEmptyState({ illustration = 'poster', title, message, action }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState illustration={illustration} title={title} message={message}>
        <Button {...action} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter },
});
