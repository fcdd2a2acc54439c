import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateHelpRequest } from '@/api/responses';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { createStyleHook } from '@/theme/create-style-hook';
import { SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

const ICONS_BY_KIND = { need_help: 'flag', self_harm_item: 'alert' };

/** With `onOpen`, the text opens the request's entry and is cut to a few lines. With `onReply`, it offers Reply. */
export function HelpRequestCard({ helpRequest, onOpen, onReply }) {
  const { linkId, kind, text, createdAt, addressedAt } = helpRequest;
  const { t } = useTranslation();
  const styles = useStyles();
  const { showMessage, showError } = useSnackbar();
  const { formatTimestamp, formatElapsed } = useDateFormatter();
  const { mutateAsync, isPending } = useUpdateHelpRequest(linkId, helpRequest);
  const isOpen = !addressedAt;
  const tone = isOpen ? 'danger' : 'secondaryText';
  const Summary = onOpen ? Touchable : View;

  // The card can be gone by the time these settle, and callbacks given to `mutate` would then be skipped.
  function reopenRequest() {
    mutateAsync(false).then(() => showMessage(t('entries.help.reopened')), showError);
  }

  function markAddressed() {
    mutateAsync(true).then(
      () => showMessage(t('entries.help.marked'), { label: t('common.undo'), onPress: reopenRequest }),
      showError,
    );
  }

  return (
    <Card isPadded={false} style={isOpen ? styles.openCard : null}>
      <Summary accessible style={styles.summary} onPress={onOpen}>
        <View style={styles.heading}>
          <Icon color={tone} name={ICONS_BY_KIND[kind]} size={20} />
          <Text color={tone} style={styles.title} variant="bodyBold">
            {t(`entries.help.${kind}`)}
          </Text>
          <Text variant="secondary">{formatTimestamp(createdAt)}</Text>
        </View>
        {kind === 'self_harm_item' ? <Text variant="note">{t('entries.help.selfHarmQuestion')}</Text> : null}
        <Text numberOfLines={onOpen ? 5 : undefined} variant={kind === 'self_harm_item' ? 'bodyBold' : 'body'}>
          {t('entries.help.quote', { text })}
        </Text>
      </Summary>
      <View style={styles.actions}>
        {isOpen && onReply ? <Button isCompact label={t('entries.reply')} variant="text" onPress={onReply} /> : null}
        {isOpen ? null : (
          <View style={styles.addressed}>
            <Icon color="success" name="check" size={16} />
            <Text color="success" variant="label">
              {t('entries.help.addressed', { elapsed: formatElapsed(addressedAt) })}
            </Text>
          </View>
        )}
        <Button
          isCompact
          isLoading={isPending}
          label={t(isOpen ? 'entries.help.mark' : 'entries.help.reopen')}
          variant="text"
          onPress={isOpen ? markAddressed : reopenRequest}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  openCard: { backgroundColor: colors.dangerTint, borderColor: `${colors.danger}33` },
  summary: { gap: 6, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  heading: { alignItems: 'center', columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  title: { flexGrow: 1 },
  actions: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs, paddingTop: 0 },
  addressed: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: SPACING.xs, paddingLeft: SPACING.md },
}));
