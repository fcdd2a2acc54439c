import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Figure } from './figure';
import { getMoodTone, MAX_MOOD } from './mood-scale';

/** A response's mood rating and emotion tags, each under the label of its prompt. */
export function MoodCard({ response: { moodValue, emotions, prompts } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const getPromptLabel = (type) => prompts.find((prompt) => prompt.type === type).label;

  if (moodValue === null && emotions.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      {moodValue === null ? null : (
        <View
          accessible
          aria-label={t('entries.moodAnswer', { question: getPromptLabel('mood_scale'), moodValue })}
          role="img"
          style={styles.section}
        >
          <Text color="secondaryText" variant="label">
            {getPromptLabel('mood_scale')}
          </Text>
          <Figure maximum={MAX_MOOD} value={moodValue} />
          <View style={styles.meter}>
            {Array.from({ length: MAX_MOOD }, (_, index) => (
              <View
                key={index}
                style={[styles.segment, index < moodValue && { backgroundColor: colors[getMoodTone(moodValue)] }]}
              />
            ))}
          </View>
        </View>
      )}
      {emotions.length > 0 ? (
        <View accessible style={styles.section}>
          <Text color="secondaryText" variant="label">
            {getPromptLabel('emotion_tags')}
          </Text>
          <View style={styles.tags}>
            {emotions.map((emotion) => (
              <View key={emotion} style={styles.tag}>
                <Text color="primary" variant="label">
                  {emotion}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: SPACING.lg },
  section: { gap: 6 },
  meter: { flexDirection: 'row', gap: SPACING.xs },
  segment: { backgroundColor: colors.neutralTint, borderRadius: RADIUS.pill, flex: 1, height: 8 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tag: {
    backgroundColor: colors.primaryTint,
    borderRadius: RADIUS.pill,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
}));
