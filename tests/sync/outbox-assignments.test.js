import { queryKeys } from '@/api/query-keys';

import { DAY_MS } from '../support/clock';
import { advanceTimers, startSyncHarness } from './sync-harness';

const ASSIGNMENT = { id: 'assignment-1', linkId: 'link-1', status: 'active' };

const getIdempotencyKeys = (api) => api.history.post.map(({ headers }) => headers['Idempotency-Key']);
const getPatches = (api) => api.history.patch.map(({ url, data }) => [url, JSON.parse(data)]);

describe('sending', () => {
  test('a retry repeats the Idempotency-Key', async () => {
    const { api, enqueueAssignment, getItems } = await startSyncHarness();
    api.onPost('/assignments').timeoutOnce().onPost('/assignments').reply(201, ASSIGNMENT);

    const itemId = enqueueAssignment();
    await advanceTimers(500);

    expect(getIdempotencyKeys(api)).toEqual([itemId, itemId]);
    expect(getItems()).toEqual([]);
  });

  test('network errors back off exponentially up to 30 s', async () => {
    const { api, enqueueAssignment } = await startSyncHarness();
    const startedAt = Date.now();
    const attemptOffsetsMs = [];
    api.onPost('/assignments').reply(() => {
      attemptOffsetsMs.push(Date.now() - startedAt);
      return Promise.reject(new Error('Network Error'));
    });

    enqueueAssignment();
    await advanceTimers(100_000);

    expect(attemptOffsetsMs).toEqual([0, 500, 1_500, 3_500, 7_500, 15_500, 31_500, 61_500, 91_500]);
  });

  test('network errors never fail the item', async () => {
    const { api, enqueueAssignment, getItems } = await startSyncHarness();
    api.onPost('/assignments').networkError();

    enqueueAssignment();
    await advanceTimers(100_000);

    expect(getItems()).toMatchObject([{ status: 'queued' }]);
  });

  test('a returning connection skips the remaining backoff', async () => {
    const { api, connectivity, enqueueAssignment, getItems } = await startSyncHarness();
    api.onPost('/assignments').networkError();
    enqueueAssignment();
    await advanceTimers(32_000);
    connectivity.setOnline(false);
    api.onPost('/assignments').reply(201, ASSIGNMENT);

    connectivity.setOnline(true);
    await advanceTimers();

    expect(getItems()).toEqual([]);
  });

  test('a 429 is retried after its Retry-After', async () => {
    const { api, enqueueAssignment } = await startSyncHarness();
    api.onPost('/assignments').reply(429, { code: 'rate_limited' }, { 'retry-after': '20' });
    enqueueAssignment();

    await advanceTimers(19_999);
    expect(api.history.post).toHaveLength(1);
    await advanceTimers(1);
    expect(api.history.post).toHaveLength(2);
  });

  test('a permanent 500 fails the item, and a later message is sent', async () => {
    const { api, enqueueAssignment, enqueueMessage, getItems, getSentTexts } = await startSyncHarness();
    api.onPost('/assignments').reply(500, { code: 'internal_error' });

    enqueueAssignment();
    enqueueMessage('Later');
    await advanceTimers(60_000);

    expect(getItems()).toMatchObject([{ kind: 'assignment', status: 'failed' }]);
    expect(getSentTexts()).toEqual(['Later']);
  });

  test('a 401 leaves the item queued', async () => {
    const { api, enqueueAssignment, getItems } = await startSyncHarness();
    api.onPost('/assignments').reply(401, { code: 'unauthorized' });

    enqueueAssignment();
    await advanceTimers(60_000);

    expect(getItems()).toMatchObject([{ status: 'queued' }]);
  });

  test.each([
    ['2027-01-14', '2027-01-16'],
    ['2027-01-20', '2027-01-20'],
  ])(
    "after two days in the queue, start date %s is sent as %s, by the client's calendar",
    async (startDate, expected) => {
      const { api, connectivity, enqueueAssignment } = await startSyncHarness({ isOnline: false });
      api.onPost('/assignments').reply(201, ASSIGNMENT);
      enqueueAssignment({ startDate });
      await advanceTimers(2 * DAY_MS);

      connectivity.setOnline(true);
      await advanceTimers();

      expect(JSON.parse(api.history.post[0].data).startDate).toBe(expected);
    },
  );

  test('a sent assignment is first in the cached list', async () => {
    const { api, enqueueAssignment, queryClient } = await startSyncHarness();
    const queryKey = queryKeys.assignments('link-1');
    queryClient.setQueryData(queryKey, { pages: [{ items: [{ id: 'assignment-0' }] }], pageParams: [null] });
    api.onPost('/assignments').reply(201, ASSIGNMENT);

    enqueueAssignment();
    await advanceTimers();

    expect(queryClient.getQueryData(queryKey).pages[0].items).toEqual([ASSIGNMENT, { id: 'assignment-0' }]);
  });
});

describe('undo', () => {
  test('deletes an item that was never attempted', async () => {
    const { api, connectivity, enqueueAssignment, getItems, outbox } = await startSyncHarness({ isOnline: false });

    outbox.undoAssignment(enqueueAssignment());
    connectivity.setOnline(true);
    await advanceTimers();

    expect(getItems()).toEqual([]);
    expect(api.history.post).toEqual([]);
  });

  test.each([
    ['in flight', 0],
    ['already sent', 2_000],
  ])('cancels an assignment that is %s', async (_state, elapsedMs) => {
    const { api, enqueueAssignment, getItems, outbox } = await startSyncHarness();
    api.onPost('/assignments').reply(() => new Promise((resolve) => setTimeout(resolve, 1_000, [201, ASSIGNMENT])));
    api.onPatch().reply(200, { ...ASSIGNMENT, status: 'cancelled' });
    const itemId = enqueueAssignment();
    await advanceTimers(elapsedMs);

    outbox.undoAssignment(itemId);
    await advanceTimers(5_000);

    expect(getIdempotencyKeys(api)).toEqual([itemId, itemId]);
    expect(getPatches(api)).toEqual([['/assignments/assignment-1', { status: 'cancelled' }]]);
    expect(getItems()).toEqual([]);
  });

  test('reports a refused cancellation and leaves nothing unsent', async () => {
    const { api, enqueueAssignment, getItems, onItemFailed, outbox } = await startSyncHarness();
    api.onPost('/assignments').reply(201, ASSIGNMENT);
    api.onPatch().reply(409, { code: 'invalid_status_transition' });

    outbox.undoAssignment(enqueueAssignment());
    await advanceTimers();

    expect(onItemFailed.mock.calls).toMatchObject([[{ kind: 'cancellation' }, { code: 'invalid_status_transition' }]]);
    expect(getItems()).toEqual([]);
  });
});
