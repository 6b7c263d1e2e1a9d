import { createTextSchema } from './text.js';

export const MAX_REPORT_REASON_LENGTH = 500;
export const REPORT_MESSAGE_COUNT = 50;

export const reportReasonSchema = createTextSchema({
  label: 'The reason',
  minLength: 1,
  maxLength: MAX_REPORT_REASON_LENGTH,
}).defined();
