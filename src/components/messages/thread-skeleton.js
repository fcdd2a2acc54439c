import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/skeleton';

const BUBBLES = [
  { width: '65%', height: 72, isOwn: false },
  { width: '50%', height: 52, isOwn: true },
  { width: '45%', height: 52, isOwn: false },
  { width: '70%', height: 72, isOwn: true },
];

export function ThreadSkeleton() {
  return (
    <Skeleton>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <SkeletonBlock key={width} borderRadius={16} height={height} style={isOwn ? styles.own : null} width={width} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  own: { alignSelf: 'flex-end' },
});
