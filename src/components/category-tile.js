import { IconTile } from '@/components/icon-tile';

const TILES_BY_CATEGORY = {
  emotion_tracking: { icon: 'emoticon-outline', tone: 'warning' },
  open_journal: { icon: 'notebook-outline', tone: 'primary' },
  thought_reframing: { icon: 'head-sync-outline', tone: 'violet' },
  gratitude: { icon: 'sprout-outline', tone: 'success' },
  alliance: { icon: 'handshake-outline', tone: 'rose' },
  other: { icon: 'compass-outline', tone: 'neutral' },
};

export function CategoryTile({ category, size }) {
  return <IconTile size={size} {...TILES_BY_CATEGORY[category]} />;
}
