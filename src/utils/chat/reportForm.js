import { MAX_REPORT_REASON_LENGTH } from '@focus-buddy-do/functions/domain/reports';
import { createTextSchema } from '@focus-buddy-do/functions/domain/text';
import { object, string } from 'yup';

const OTHER_CATEGORY = 'Something else';

// The category and the details share the length limit of the report's `reason`.
const MAX_CATEGORY_PREFIX_LENGTH = 50;

export const REPORT_CATEGORIES = [
  'Harassment or hate',
  'Sexual content',
  'Spam or scam',
  OTHER_CATEGORY,
];

export const reportFormSchema = object({
  category: string().required('Choose a reason'),
  details: createTextSchema({
    label: 'Details',
    maxLength: MAX_REPORT_REASON_LENGTH - MAX_CATEGORY_PREFIX_LENGTH,
  }).when('category', {
    is: OTHER_CATEGORY,
    then: (schema) => schema.required('Tell us what happened'),
  }),
});

export function formatReportReason({ category, details }) {
  return [category, details.trim()].filter(Boolean).join(': ');
}
