import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { DetailsText } from '@/components/details-text';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { SPACING } from '@/theme/tokens';
import { joinDetails, joinPhrases } from '@/utils/text';

import { describeInterval } from './session-form';
import { SessionSheet } from './session-sheet';

export function SessionCard({ link }) {
  const { nextSessionAt, sessionIntervalWeeks } = link;
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const title = t('overview.session.title');
  const interval = sessionIntervalWeeks && describeInterval(sessionIntervalWeeks);
  const dateTime = nextSessionAt ? formatDateTime(nextSessionAt) : t('overview.session.none');
  const action = t(nextSessionAt ? 'common.edit' : 'overview.session.set');

  return (
    <Card isPadded={false}>
      <Touchable
        aria-label={joinPhrases(title, dateTime, interval, action)}
        style={styles.row}
        onPress={() => setIsEditing(true)}
      >
        <Icon color="primary" name="calendar-clock-outline" size={24} />
        <View style={styles.text}>
          <DetailsText>{joinDetails(title, interval)}</DetailsText>
          <Text variant="bodyMedium">{dateTime}</Text>
        </View>
        <Text color="primary" variant="label">
          {action}
        </Text>
      </Touchable>
      {isEditing ? <SessionSheet link={link} onClose={() => setIsEditing(false)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
