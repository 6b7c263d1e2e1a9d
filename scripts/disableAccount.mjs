// Disables an account, ends its search and matches, and closes the reports against it.
import { disableUser } from './moderation/disableUser.mjs';
import { runCommand } from './moderation/runCommand.mjs';

await runCommand({
  commandName: 'disableAccount',
  optionNames: ['user'],
  async execute(context, { user: userId }) {
    const { closedReportCount } = await disableUser(context, userId);
    return `Disabled user ${userId}. Reports closed: ${closedReportCount}`;
  },
});
