// Closes one report without acting on the reported account.
import { closeReport } from './moderation/reports.mjs';
import { runCommand } from './moderation/runCommand.mjs';

await runCommand({
  commandName: 'closeReport',
  optionNames: ['report'],
  async execute(context, { report: reportId }) {
    await closeReport(context, reportId);
    return `Closed report ${reportId}`;
  },
});
