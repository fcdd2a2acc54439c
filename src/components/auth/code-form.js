import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeInput } from '@/components/auth/code-input';
import { SubmissionError } from '@/components/auth/submission-error';
import { Spinner } from '@/components/spinner';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

/** Calls the async `onSubmit` with the sixth digit, and shows its progress and failure. */
export function CodeForm({ autoFocus, onSubmit, onRestart }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const submission = useMutation({
    mutationFn: (code) => onSubmit(code),
    onError: (error) => {
      if (error.code === 'invalid_credentials') {
        inputRef.current?.clear();
      }
    },
  });

  function submitCode(code) {
    if (!submission.isPending) {
      submission.mutate(code);
    }
  }

  return (
    <>
      <CodeInput ref={inputRef} autoFocus={autoFocus} label={t('auth.code.label')} onFilled={submitCode} />
      {submission.isPending ? (
        <View role="status" style={styles.progress}>
          <Spinner aria-hidden />
          <Text variant="secondary">{t('auth.code.checking')}</Text>
        </View>
      ) : null}
      <SubmissionError
        error={submission.error}
        onRestart={onRestart}
        onRetry={() => submitCode(submission.variables)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, justifyContent: 'center' },
});
