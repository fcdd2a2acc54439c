import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

import { InvitationButtons } from './invitation-buttons';
import { InvitationStatusChip } from './invitation-status-chip';

export function InvitationRow({ invitation }) {
  const { counterpartName, counterpartEmail } = invitation;

  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <Avatar name={counterpartName} />
        <View style={styles.text}>
          <Text variant="bodyBold">{counterpartName}</Text>
          {counterpartEmail === counterpartName ? null : <Text variant="secondary">{counterpartEmail}</Text>}
          <View style={styles.status}>
            <InvitationStatusChip invitation={invitation} />
          </View>
        </View>
      </View>
      <InvitationButtons invitation={invitation} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, padding: SPACING.lg },
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', paddingTop: SPACING.xs },
});
