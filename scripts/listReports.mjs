// Prints the open reports, oldest first, each with its copy of the conversation.
import { formatReports } from './moderation/formatReports.mjs';
import { readOpenReports } from './moderation/reports.mjs';
import { runCommand } from './moderation/runCommand.mjs';

await runCommand({
  commandName: 'listReports',
  execute: async (context) => formatReports(await readOpenReports(context)),
});
