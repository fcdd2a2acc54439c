export const MIN_MOOD = 1;
export const MAX_MOOD = 10;

const LOW_MOOD_LIMIT = 5;

export function getMoodTone(moodValue) {
  return moodValue < LOW_MOOD_LIMIT ? 'warning' : 'primary';
}
