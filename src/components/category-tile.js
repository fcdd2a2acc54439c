import { IconTile } from '@/components/icon-tile';

const TILES_BY_CATEGORY = {
  emotion_tracking: { icon: 'emoticon-outline', tone: 'warning' },
  open_journal: { icon: 'notebook-outline', tone: 'primary' },
  thought_reframing: { icon: 'head-sync-outline', tone: 'violet' },
  gratitude: { icon: 'sprout-outline', tone: 'success' },
  alliance: { icon: 'handshake-outline', tone: 'rose' },
  other: { icon: 'compass-outline', tone: 'neutral' },
};

const MEASURE_TILE = { icon: 'chart-line', tone: 'primary' };

export function CategoryTile({ category, isMeasure = false, size }) {
  return <IconTile size={size} {...(isMeasure ? MEASURE_TILE : TILES_BY_CATEGORY[category])} />;
}
