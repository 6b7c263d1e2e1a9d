import { RATE_LIMIT_ERROR_CODE, RATE_LIMITS } from '@focus-buddy-do/functions/domain/rateLimits';
import { REPORT_MESSAGE_COUNT } from '@focus-buddy-do/functions/domain/reports';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useForm } from '../../hooks/useForm';
import { useDraft } from '../../hooks/useLocalValue';
import { useSafetyActions } from '../../hooks/useSafety';
import { useIsOffline } from '../../hooks/useSync';
import { useIsLargeText, useIsShortScreen } from '../../ui/breakpoints';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldError } from '../../ui/FieldError';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { getErrorMessage } from '../../utils/callableErrors';
import {
  formatReportReason,
  REPORT_CATEGORIES,
  reportFormSchema,
} from '../../utils/chat/reportForm';
import { OfflineStrip } from '../sync/OfflineStrip';

const ERROR_MESSAGES = {
  [RATE_LIMIT_ERROR_CODE]: `You can send up to ${RATE_LIMITS.reportMatch.maxCount} reports an hour. Try again later.`,
};

const SUBTITLE = `The last ${REPORT_MESSAGE_COUNT} messages go with your report. The other person isn't told.`;
const MIN_DETAILS_HEIGHT = 76;

/** Returns whether only the details field and the submit button fit above the keyboard. */
function useIsCompact() {
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  return isKeyboardOpen && (isShortScreen || isLargeText);
}

function CategoryField({ form }) {
  return (
    <View>
      <ChipGroup role="radiogroup" aria-label="Reason">
        {REPORT_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={category}
            aria-checked={category === form.values.category}
            isSelected={category === form.values.category}
            onPress={() => form.setFieldValue('category', category)}
          />
        ))}
      </ChipGroup>
      <FieldError message={form.errors.category} />
    </View>
  );
}

export function ReportSheet({ match, partner, onReported, onClose }) {
  const { reportPartner } = useSafetyActions();
  const isOffline = useIsOffline();
  const isCompact = useIsCompact();
  // A tap on the backdrop closes the sheet, so the details are also kept as a draft.
  const [draft, setDraft] = useDraft(`report/${match.id}`);
  const { isBusy, error, runAction } = useAsyncAction(async (values) => {
    await reportPartner(match.id, formatReportReason(values));
    setDraft('');
    onReported();
  });
  const form = useForm({
    initialValues: { category: '', details: draft },
    schema: reportFormSchema,
    onSubmit: runAction,
  });

  function changeDetails(details) {
    form.setFieldValue('details', details);
    setDraft(details);
  }

  function submitReport() {
    // The compact layout hides the category's error.
    Keyboard.dismiss();
    form.submitForm();
  }

  return (
    <Sheet
      title={`Report ${partner.firstName}`}
      subtitle={!isCompact && SUBTITLE}
      onClose={onClose}
    >
      {!isCompact && <CategoryField form={form} />}
      <TextField
        multiline
        label="Details"
        placeholder="What happened?"
        value={form.values.details}
        error={form.errors.details}
        onChangeText={changeDetails}
        style={[styles.details, isCompact && styles.compactDetails]}
      />
      <OfflineStrip />
      <FieldError message={!isOffline && error && getErrorMessage(error, ERROR_MESSAGES)} />
      <ButtonRow>
        {!isCompact && <Button label="Cancel" variant="outline" onPress={onClose} />}
        <Button
          label="Send"
          accessibilityLabel="Send report"
          variant="danger"
          isBusy={isBusy}
          disabled={isOffline}
          onPress={submitReport}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: {
    minHeight: MIN_DETAILS_HEIGHT,
    maxHeight: 132,
    paddingVertical: SPACING.md,
    verticalAlign: 'top',
  },
  compactDetails: { maxHeight: MIN_DETAILS_HEIGHT },
});
