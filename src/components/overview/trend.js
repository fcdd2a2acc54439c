/** The icon and palette color of a figure for which higher is better. */
export const TREND_STYLES = {
  up: { icon: 'arrow-top-right', color: 'success' },
  down: { icon: 'arrow-bottom-right', color: 'danger' },
  flat: { icon: 'arrow-right', color: 'secondaryText' },
};

/** @returns {keyof TREND_STYLES} */
export function getTrend(change) {
  if (change === 0) {
    return 'flat';
  }

  return change > 0 ? 'up' : 'down';
}
