import { buildActivitySections } from '@/activities/activity-sections';

import { buildAssignment } from '../support/fixtures/assignments';

function listIdsBySection(assignments, outboxItems) {
  return buildActivitySections(assignments, outboxItems).map(({ items }) => items.map(({ id }) => id));
}

test('active and paused assignments are current, the others past', () => {
  const assignments = ['completed', 'active', 'cancelled', 'paused'].map((status) =>
    buildAssignment({ id: status, status }),
  );

  expect(listIdsBySection(assignments, [])).toEqual([
    ['active', 'paused'],
    ['completed', 'cancelled'],
  ]);
});

test('unsent assignments come first, newest first', () => {
  const outboxItems = [
    { id: 'older', kind: 'assignment' },
    { id: 'message', kind: 'message' },
    { id: 'newer', kind: 'assignment' },
  ];

  expect(listIdsBySection([buildAssignment()], outboxItems)).toEqual([['newer', 'older', 'assignment-1'], []]);
});

test('an unsent item that the server already holds is listed once', () => {
  expect(listIdsBySection([buildAssignment()], [{ id: 'key-1', kind: 'assignment' }])).toEqual([['assignment-1'], []]);
});

test('an assignment is hidden while its Undo is queued', () => {
  const cancellation = { id: 'undo', kind: 'cancellation', payload: { idempotencyKey: 'key-1' } };

  expect(listIdsBySection([buildAssignment()], [cancellation])).toEqual([[], []]);
});
