// JSON.stringify escapes C0 controls only. Terminals also act on C1 and bidirectional controls.
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu;

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Quotes user-entered text on one line, so that it can neither drive the terminal nor forge rows. */
function quoteText(text) {
  return JSON.stringify(text).replace(UNSAFE_CHARACTER_PATTERN, escapeCharacter);
}

function formatTime(timeMs) {
  return new Date(timeMs).toISOString();
}

function formatMessage({ userId, type, text, createdAt }, reportedId) {
  const role = userId === reportedId ? 'reported' : 'reporter';
  return `    ${formatTime(createdAt)} ${role} ${type} ${quoteText(text)}`;
}

function formatReport(report) {
  const { reportedId, reportedDisplayName } = report;
  const reportedName = reportedDisplayName === null ? '(deleted)' : quoteText(reportedDisplayName);
  return [
    `Report ${report.id}`,
    `  Created:  ${formatTime(report.createdAt)}`,
    `  Reporter: ${report.reporterId}`,
    `  Reported: ${reportedId} ${reportedName}`,
    `  Reason:   ${quoteText(report.reason)}`,
    `  Messages: ${report.messages.length}`,
    ...report.messages.map((message) => formatMessage(message, reportedId)),
  ].join('\n');
}

export function formatReports(reports) {
  return reports.length === 0 ? 'No open reports' : reports.map(formatReport).join('\n\n');
}
