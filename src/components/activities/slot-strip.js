import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { countDaysBetween, DAYS_PER_WEEK, moment } from '@/utils/dates';

const MAX_SLOT_COUNT = 7;
const MARKER_SIZE = 30;
const ICONS_BY_STATUS = {
  completed: { name: 'check', color: 'onPrimary' },
  missed: { name: 'minus', color: 'neutral' },
};

/** An assignment's most recent slots, oldest first. `today` is the client's date. */
export function SlotStrip({ slots, today }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCalendarDate } = useDateFormatter();
  const isWithinOneWeek = countDaysBetween(slots[0].dueDate, today) < DAYS_PER_WEEK;
  // At 320 points a slot is narrower than `Dec 30` on one line.
  const labelFormat = isWithinOneWeek ? 'ddd' : 'MMM[\n]D';
  const summary = slots
    .map(({ dueDate, status }) => t(`activities.slots.${status}`, { date: formatCalendarDate(dueDate, today) }))
    .join('. ');

  return (
    <View accessible aria-label={summary} role="img" style={styles.strip}>
      {slots.map(({ dueDate, status }) => (
        <View key={dueDate} style={styles.slot}>
          <View style={[styles.marker, styles[status]]}>
            {ICONS_BY_STATUS[status] ? <Icon size={18} {...ICONS_BY_STATUS[status]} /> : null}
          </View>
          <Text isCentered color="secondaryText" maxFontSizeMultiplier={1.15} variant="caption">
            {dueDate === today ? t('common.today') : moment.utc(dueDate).format(labelFormat)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  slot: { alignItems: 'center', gap: SPACING.xs, width: `${100 / MAX_SLOT_COUNT}%` },
  marker: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  completed: { backgroundColor: colors.primary },
  missed: { backgroundColor: colors.neutralTint },
  due: { borderColor: colors.primary, borderWidth: 2 },
}));
