import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { disableUser } from '../../../scripts/moderation/disableUser.mjs';
import { closeReport, readOpenReports } from '../../../scripts/moderation/reports.mjs';
import { reportMatch } from '../../../functions/handlers/safety/reportMatch';
import { catchErrorCode } from '../../support/catchErrorCode';
import { createConversation, startCodingSearch } from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

let reporter, reportedUser, matchId, readMatch, reportId;

beforeEach(async () => {
  ({
    user: reporter,
    partner: reportedUser,
    matchId,
    readMatch,
  } = await createConversation(server));
  await server.auth.createUser({ uid: reportedUser.userId });
  await reportMatch(reporter, { matchId, reason: 'Spam' });
  [{ id: reportId }] = await server.readCollection('reports');
  server.clock.advanceTime(1000);
  await reportMatch(reportedUser, { matchId, reason: 'Rude' });
});

async function readOpenReasons() {
  return (await readOpenReports(server)).map(({ reason }) => reason);
}

function runScript(name, ...scriptArguments) {
  const nodeArguments = [
    `scripts/${name}.mjs`,
    '--project',
    server.db.projectId,
    ...scriptArguments,
  ];
  return promisify(execFile)(process.execPath, nodeArguments, { env: process.env });
}

it('lists open reports oldest first', async () => {
  expect(await readOpenReasons()).toEqual(['Spam', 'Rude']);
});

describe('closeReport', () => {
  it('closes only the given report', async () => {
    await closeReport(server, reportId);

    expect(await readOpenReasons()).toEqual(['Rude']);
  });

  it('rejects an unknown id', async () => {
    await expect(closeReport(server, 'missing')).rejects.toThrow(
      'No open report has the id missing',
    );
  });
});

describe('disableUser', () => {
  const disableReportedUser = () => disableUser(server, reportedUser.userId);

  it('disables the Auth user', async () => {
    await disableReportedUser();

    expect((await server.auth.getUser(reportedUser.userId)).disabled).toBe(true);
  });

  it('revokes the refresh tokens', async () => {
    const revokeRefreshTokens = jest.spyOn(server.auth, 'revokeRefreshTokens');

    await disableReportedUser();

    expect(revokeRefreshTokens).toHaveBeenCalledWith(reportedUser.userId);
  });

  it('makes callables refuse an ID token that has not expired', async () => {
    await disableReportedUser();

    expect(await catchErrorCode(startCodingSearch(reportedUser))).toBe('accountDisabled');
  });

  it('ends the search', async () => {
    await startCodingSearch(reportedUser);

    await disableReportedUser();

    expect(await server.readCollection('matchQueue')).toEqual([]);
  });

  it('ends the matches', async () => {
    await disableReportedUser();

    expect((await readMatch()).state).toBe('ended');
  });

  it('closes only the reports against that user', async () => {
    await disableReportedUser();

    expect(await readOpenReasons()).toEqual(['Rude']);
  });

  it('rejects an unknown id', async () => {
    await expect(disableUser(server, 'missing')).rejects.toThrow('User missing does not exist');
  });
});

describe('command line', () => {
  it('prints the open reports', async () => {
    expect((await runScript('listReports')).stdout).toContain('Reason:   "Spam"');
  });

  it('closes a report', async () => {
    await runScript('closeReport', '--report', reportId);

    expect(await readOpenReasons()).toEqual(['Rude']);
  });

  it('disables an account', async () => {
    const { stdout } = await runScript('disableAccount', '--user', reportedUser.userId);

    expect(stdout).toBe(`Disabled user ${reportedUser.userId}. Reports closed: 1\n`);
  });

  it('fails with the usage when an option is missing', async () => {
    await expect(runScript('disableAccount')).rejects.toMatchObject({
      code: 1,
      stderr: 'Usage: node scripts/disableAccount.mjs --project <id> --user <id>\n',
    });
  });
});
