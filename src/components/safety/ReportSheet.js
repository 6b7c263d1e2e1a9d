import { RATE_LIMIT_ERROR_CODE, RATE_LIMITS } from '@focus-buddy-do/functions/domain/rateLimits';
import { REPORT_MESSAGE_COUNT } from '@focus-buddy-do/functions/domain/reports';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useForm } from '../../hooks/useForm';
import { useDraft } from '../../hooks/useLocalValue';
import { useSafetyActions } from '../../hooks/useSafety';
import { useIsOffline } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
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

export function ReportSheet({ match, partner, onReported, onClose }) {
  const { reportPartner } = useSafetyActions();
  const isOffline = useIsOffline();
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

  return (
    <Sheet
      title={`Report ${partner.firstName}`}
      subtitle={`The last ${REPORT_MESSAGE_COUNT} messages go with your report. The other person isn't told.`}
      onClose={onClose}
    >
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
      <TextField
        multiline
        label="Details"
        placeholder="What happened?"
        value={form.values.details}
        error={form.errors.details}
        onChangeText={changeDetails}
        style={styles.details}
      />
      <OfflineStrip />
      <FieldError message={error && getErrorMessage(error, ERROR_MESSAGES)} />
      <Button
        label="Send report"
        variant="danger"
        isBusy={isBusy}
        disabled={isOffline}
        onPress={form.submitForm}
      />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 76, maxHeight: 132, paddingVertical: SPACING.md, verticalAlign: 'top' },
});
