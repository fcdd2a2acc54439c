import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMessageDraft } from '@/chat/use-message-draft';
import { useReportTyping } from '@/chat/use-report-typing';
import { BottomBar } from '@/components/bottom-bar';
import { FileSourceSheet } from '@/components/files/file-source-sheet';
import { UploadStatus } from '@/components/files/upload-status';
import { IconButton } from '@/components/icon-button';
import { Input } from '@/components/input';
import { DraftAttachment } from '@/components/messages/draft-attachment';
import { DraftStrip } from '@/components/messages/draft-strip';
import { LengthNotice } from '@/components/messages/length-notice';
import { QuotedEntry } from '@/components/messages/quoted-entry';
import { useFileUpload } from '@/hooks/use-file-upload';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

export function Composer({ link, inputRef }) {
  const { t } = useTranslation();
  const { text, attachment, quote, length, isTooLong, canSend, updateDraft, sendDraft } = useMessageDraft(link);
  const reportTyping = useReportTyping(link.chatChannelId);
  const fileUpload = useFileUpload(link.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUploading = fileUpload.upload !== null;
  const isSendEnabled = canSend && !isUploading;

  function handleChangeText(newText) {
    updateDraft({ text: newText });
    reportTyping();
  }

  async function attachFile(source) {
    const file = await fileUpload.uploadFile(source);
    if (file) {
      updateDraft({ attachment: file });
    }
  }

  return (
    <BottomBar style={styles.bar}>
      {quote || attachment ? (
        <ScrollView
          contentContainerStyle={styles.stripsContent}
          keyboardShouldPersistTaps="handled"
          style={styles.strips}
        >
          {quote ? (
            <DraftStrip removeLabel={t('messages.composer.removeQuote')} onRemove={() => updateDraft({ quote: null })}>
              <QuotedEntry linkId={link.id} quote={quote} />
            </DraftStrip>
          ) : null}
          {attachment ? <DraftAttachment file={attachment} onRemove={() => updateDraft({ attachment: null })} /> : null}
        </ScrollView>
      ) : null}
      <UploadStatus fileUpload={fileUpload} />
      <LengthNotice isTooLong={isTooLong} length={length} />
      <View style={styles.row}>
        <IconButton
          icon="paperclip"
          isDisabled={isUploading || attachment !== null}
          label={t('messages.composer.attach')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Input
          ref={inputRef}
          multiline
          aria-label={t('messages.composer.label')}
          frameStyle={styles.inputFrame}
          isInvalid={isTooLong}
          placeholder={t('messages.composer.label')}
          style={styles.input}
          value={text}
          onChangeText={handleChangeText}
        />
        <IconButton
          color={isSendEnabled ? 'primary' : 'secondaryText'}
          icon="send"
          isDisabled={!isSendEnabled}
          label={t('messages.composer.send')}
          onPress={sendDraft}
        />
      </View>
      {isSheetOpen ? <FileSourceSheet onDismiss={() => setIsSheetOpen(false)} onSelect={attachFile} /> : null}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  // Above the keyboard of a small phone the strips scroll, so that the input stays visible.
  strips: { flexGrow: 0 },
  stripsContent: { gap: SPACING.sm },
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: 2, marginHorizontal: -SPACING.sm },
  inputFrame: { borderRadius: MIN_TOUCH_SIZE / 2, flex: 1, minHeight: MIN_TOUCH_SIZE },
  input: { maxHeight: 132, paddingBottom: 10, paddingHorizontal: SPACING.lg, paddingTop: 10 },
});
