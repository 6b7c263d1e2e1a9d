import {
  advanceTime,
  createAddition,
  createRefusal,
  createUpdate,
  openSyncedEngine,
} from '../../tests/support/testEngine';

let engine;
let backend;

beforeEach(async () => {
  engine = await openSyncedEngine();
  ({ backend } = engine);
});

const listBatchSizes = () => backend.batches.map((batch) => batch.length);

function createAdditions(length, fields) {
  return Array.from({ length }, (_, index) => createAddition(`task${index}`, fields));
}

function delayResponses(delayMs) {
  backend.getResult = () =>
    new Promise((resolve) => setTimeout(resolve, delayMs, { status: 'applied' }));
}

it('sends at most 100 mutations in a request', async () => {
  await engine.sendEdits(...createAdditions(250));

  expect(listBatchSizes()).toEqual([100, 100, 50]);
});

it('limits the size of a request', async () => {
  await engine.sendEdits(...createAdditions(5, { notes: 'x'.repeat(200_000) }));

  expect(listBatchSizes()).toEqual([2, 2, 1]);
});

it('batches the edits made while a request is in flight', async () => {
  delayResponses(500);
  for (const id of ['a', 'b', 'c']) await engine.sendEdits(createAddition(id));

  await advanceTime(500);

  expect(engine.listSentTargetIds()).toEqual([['a'], ['b', 'c']]);
});

it('reports a request that has taken 10 seconds', async () => {
  delayResponses(20_000);
  await engine.sendEdits(createAddition('new'));

  await advanceTime(10_000);

  expect(engine.status.isSaveDelayed).toBe(true);
});

it('ignores a response that arrives after closing', async () => {
  delayResponses(500);
  await engine.sendEdits(createAddition('new'));

  await engine.closeEngine();
  await advanceTime(500);

  expect((await engine.restartEngine()).status.pendingCount).toBe(1);
});

it('halves the batch after each timeout', async () => {
  backend.getResult = () => Promise.reject({ code: 'functions/deadline-exceeded' });
  await engine.sendEdits(...createAdditions(100));

  await advanceTime(3000);

  expect(listBatchSizes()).toEqual([100, 50, 25]);
});

describe('when the server is unreachable', () => {
  beforeEach(() => {
    backend.isReachable = false;
    jest.spyOn(backend, 'callFunction');
    return engine.sendEdits(createUpdate({ done: true }));
  });

  it('keeps the edit queued', () => {
    expect(engine.status).toMatchObject({
      pendingCount: 1,
      rejectedEdits: [],
      isSaveDelayed: true,
    });
  });

  it.each([
    [1, 999],
    [2, 1000],
    [3, 6999],
    [6, 60_999],
    [7, 61_000],
    [8, 91_000],
  ])('has made %i attempts after %i ms', async (attemptCount, elapsedMs) => {
    await advanceTime(elapsedMs);

    expect(backend.callFunction).toHaveBeenCalledTimes(attemptCount);
  });

  it('skips the backoff on retryFailures', async () => {
    backend.isReachable = true;

    await engine.retryFailures();

    expect(engine.status).toMatchObject({ pendingCount: 0, isSaveDelayed: false });
  });
});

describe('when the server refuses a whole request', () => {
  it.each(['invalidPayload', 'batchFailed'])(
    'isolates the mutation that causes %s',
    async (errorCode) => {
      backend.getResult = ({ targetId }) =>
        targetId === 'task70' ? Promise.reject(createRefusal(errorCode)) : { status: 'applied' };

      await engine.sendEdits(...createAdditions(150));

      expect(engine.status).toMatchObject({
        pendingCount: 1,
        rejectedEdits: [{ errorCode, mutation: { targetId: 'task70' } }],
      });
    },
  );

  describe('because the account is disabled', () => {
    beforeEach(() => {
      backend.getResult = () => Promise.reject(createRefusal('accountDisabled'));
      return engine.sendEdits(...createAdditions(2));
    });

    it('shows every edit as refused', () => {
      expect(engine.status.rejectedEdits).toHaveLength(2);
    });

    it('does not repeat the request', async () => {
      await advanceTime(120_000);

      expect(listBatchSizes()).toEqual([2]);
    });
  });
});
