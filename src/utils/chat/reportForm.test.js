import { reportReasonSchema } from '@focus-buddy-do/functions/domain/reports';
import { getFormErrors } from '../forms';
import { formatReportReason, REPORT_CATEGORIES, reportFormSchema } from './reportForm';

const getErrors = (category, details) => getFormErrors(reportFormSchema, { category, details });

it('accepts a specific category without details', () => {
  expect(getErrors('Spam or scam', '')).toEqual({});
});

it('requires details for the category "Something else"', () => {
  expect(getErrors('Something else', '  ')).toEqual({ details: 'Tell us what happened' });
});

it('names the limit of the details', () => {
  expect(getErrors('Spam or scam', 'a'.repeat(451))).toEqual({
    details: 'Details can have up to 450 characters',
  });
});

it('uses the category alone as the reason when the details are blank', () => {
  expect(formatReportReason({ category: 'Spam or scam', details: ' ' })).toBe('Spam or scam');
});

it.each(REPORT_CATEGORIES)('keeps the longest "%s" reason within the server limit', (category) => {
  const reason = formatReportReason({ category, details: '📚'.repeat(450) });

  expect(reportReasonSchema.isValidSync(reason)).toBe(true);
});
