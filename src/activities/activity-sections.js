import { i18n } from '@/i18n';

export function isRunning({ status }) {
  return status === 'active' || status === 'paused';
}

/**
 * Merges a link's outbox into the server's list. A row is `{ id, outboxItem }` or `{ id, assignment }`.
 *
 * @param {import('@/api/assignments').Assignment[]} assignments
 * @param {import('@/store/outbox-slice').OutboxItem[]} outboxItems Oldest first.
 */
export function buildActivitySections(assignments, outboxItems) {
  const storedKeys = new Set(assignments.map(({ idempotencyKey }) => idempotencyKey));
  const undoneKeys = new Set(
    outboxItems.filter(({ kind }) => kind === 'cancellation').map(({ payload }) => payload.idempotencyKey),
  );
  const unsentRows = outboxItems
    .filter(({ id, kind }) => kind === 'assignment' && !storedKeys.has(id))
    .map((outboxItem) => ({ id: outboxItem.id, outboxItem }))
    .reverse();
  const storedRows = assignments
    .filter(({ idempotencyKey }) => !undoneKeys.has(idempotencyKey))
    .map((assignment) => ({ id: assignment.id, assignment }));

  return [
    {
      title: i18n.t('activities.sections.current'),
      items: [...unsentRows, ...storedRows.filter(({ assignment }) => isRunning(assignment))],
    },
    { title: i18n.t('activities.sections.past'), items: storedRows.filter(({ assignment }) => !isRunning(assignment)) },
  ];
}
