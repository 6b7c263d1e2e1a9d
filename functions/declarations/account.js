import { onSchedule } from 'firebase-functions/v2/scheduler';
import { deleteAccount as handleDeleteAccount } from '../handlers/account/deleteAccount.js';
import { runMaintenance as handleRunMaintenance } from '../handlers/maintenance/runMaintenance.js';
import { defineCallable, getServerContext } from '../runtime.js';

export const deleteAccount = defineCallable(handleDeleteAccount);

// The timeout is shorter than the interval, so two runs never overlap.
export const runMaintenance = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 540 },
  () => handleRunMaintenance(getServerContext()),
);
