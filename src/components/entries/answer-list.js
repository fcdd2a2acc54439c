import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

// The other prompt types have cards of their own.
const LISTED_PROMPT_TYPES = ['text', 'choice'];

/** A response's written and chosen answers, under the prompts of the version that the client answered. */
export function AnswerList({ response: { instructions, prompts, answers, score } }) {
  const { t } = useTranslation();
  const listedPrompts = prompts.filter((prompt) => LISTED_PROMPT_TYPES.includes(prompt.type));

  function formatAnswer({ key, type, options }) {
    const answer = answers[key];

    return score && type === 'choice' ? t('entries.scoredAnswer', { answer, points: options.indexOf(answer) }) : answer;
  }

  if (listedPrompts.length === 0) {
    return null;
  }

  return (
    <RowGroup>
      {instructions ? (
        <Text style={styles.row} variant="bodyMedium">
          {instructions}
        </Text>
      ) : null}
      {listedPrompts.map((prompt) => (
        <View key={prompt.key} accessible style={styles.row}>
          <Text color="secondaryText" variant="label">
            {prompt.label}
          </Text>
          {answers[prompt.key] ? (
            <Text>{formatAnswer(prompt)}</Text>
          ) : (
            <Text color="secondaryText" style={styles.skipped}>
              {t('entries.skipped')}
            </Text>
          )}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  skipped: { fontStyle: 'italic' },
});
