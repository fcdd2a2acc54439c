import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { MessageAttachment } from '@/components/messages/message-attachment';
import { QuotedEntry } from '@/components/messages/quoted-entry';
import { Text } from '@/components/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { joinDetails } from '@/utils/text';

const INCOMING_APPEARANCE = { background: 'neutralTint', foreground: 'text', detail: 'secondaryText' };
const PENDING_APPEARANCE = {
  background: 'primaryTint',
  foreground: 'text',
  detail: 'secondaryText',
  icon: 'clock-outline',
};
const STORED_APPEARANCE = { background: 'ownBubble', foreground: 'onHeader', detail: 'onHeader' };
const APPEARANCES_BY_STATUS = {
  queued: PENDING_APPEARANCE,
  sending: PENDING_APPEARANCE,
  failed: { background: 'dangerTint', foreground: 'text', detail: 'danger', icon: 'alert-circle-outline' },
  sent: { ...STORED_APPEARANCE, icon: 'check' },
  read: { ...STORED_APPEARANCE, icon: 'check-all' },
};

/** `message` is the result of `describeEntry`. */
export function MessageBubble({ message, linkId, clientName }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTime } = useDateFormatter();
  const { text, attachment, isAttachmentRemoved, quote, isOwn, sentAt, status } = message;
  const appearance = isOwn ? APPEARANCES_BY_STATUS[status] : INCOMING_APPEARANCE;
  const details = joinDetails(sentAt && formatTime(sentAt), status && t(`messages.status.${status}`));
  const summary = t('messages.summary', {
    sender: isOwn ? t('messages.you') : clientName,
    text: text || (attachment?.name ?? t('messages.fileRemoved')),
    details,
  });

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        attachment && styles.withAttachment,
        { backgroundColor: colors[appearance.background] },
      ]}
    >
      {quote ? <QuotedEntry color={appearance.foreground} linkId={linkId} quote={quote} /> : null}
      {attachment ? <MessageAttachment file={attachment} linkId={linkId} /> : null}
      {isAttachmentRemoved ? (
        <View style={styles.line}>
          <Icon color={appearance.detail} name="file-remove-outline" size={18} />
          <Text color={appearance.detail} style={styles.removed} variant="note">
            {t('messages.fileRemoved')}
          </Text>
        </View>
      ) : null}
      <View accessible aria-label={summary} role="group">
        {text ? (
          <Text selectable color={appearance.foreground}>
            {text}
          </Text>
        ) : null}
        <View style={[styles.line, styles.details]}>
          <Text color={appearance.detail} style={styles.detailText} variant="caption">
            {details}
          </Text>
          {appearance.icon ? <Icon color={appearance.detail} name={appearance.icon} size={14} /> : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: 16,
    gap: 6,
    maxWidth: '82%',
    paddingBottom: 6,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  withAttachment: { width: 284 },
  own: { borderBottomRightRadius: SPACING.xs },
  incoming: { borderBottomLeftRadius: SPACING.xs },
  line: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  details: { justifyContent: 'flex-end', marginTop: 2 },
  detailText: { flexShrink: 1, fontWeight: '400' },
  removed: { fontStyle: 'italic' },
});
