import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { TextInput } from '../../ui/TextInput';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';

/** `children` appear below the notes. */
export function TaskTextCard({ form: { values, errors, setFieldValue }, children }) {
  return (
    <Card style={styles.card}>
      <TextInput
        multiline
        label="Title"
        placeholder="Title"
        variant="heading"
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        value={values.title}
        onChangeText={(title) => setFieldValue('title', title)}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        scrollEnabled={false}
        style={styles.title}
      />
      <FieldError message={errors.title} />
      <TextInput
        multiline
        label="Notes"
        placeholder="Notes"
        color="textMuted"
        value={values.notes}
        onChangeText={(notes) => setFieldValue('notes', notes)}
        scrollEnabled={false}
        textAlignVertical="top"
      />
      <FieldError message={errors.notes} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  title: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
});
