import { useTranslation } from 'react-i18next';

import { isRunning } from '@/activities/activity-sections';
import { describeAssignment } from '@/activities/schedule-text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { usePeriodicRender } from '@/hooks/use-periodic-render';

import { AssignmentCardLayout } from './assignment-card-layout';
import { AssignmentMenu } from './assignment-menu';
import { SlotStrip } from './slot-strip';

const CHIPS_BY_STATUS = {
  active: { tone: 'success' },
  paused: { tone: 'warning' },
  completed: { icon: 'check' },
  cancelled: { icon: 'close' },
};

/** `today` is the client's date. */
export function AssignmentCard({ assignment, clientFirstName, today }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { title, category, status, recurrence, note, recentSlots } = assignment;
  const hasSlotStrip = status === 'active' && recurrence !== 'once' && recentSlots.length > 0;

  usePeriodicRender();

  return (
    <AssignmentCardLayout
      accessory={
        isRunning(assignment) ? <AssignmentMenu assignment={assignment} clientFirstName={clientFirstName} /> : null
      }
      category={category}
      chip={{ label: t(`activities.statuses.${status}`), ...CHIPS_BY_STATUS[status] }}
      details={describeAssignment(assignment, today, formatter)}
      isMeasure={!!assignment.measure}
      note={isRunning(assignment) ? note : null}
      title={title}
    >
      {hasSlotStrip ? <SlotStrip slots={recentSlots} today={today} /> : null}
    </AssignmentCardLayout>
  );
}
