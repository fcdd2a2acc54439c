import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { RADIUS, SPACING } from '@/theme/tokens';

export function EntrySkeleton() {
  return (
    <Skeleton>
      <View style={styles.heading}>
        <SkeletonBlock borderRadius={RADIUS.card} height={44} width={44} />
        <View style={styles.lines}>
          <SkeletonBlock width="60%" />
          <SkeletonBlock height={10} width="80%" />
        </View>
      </View>
      <Card>
        <SkeletonBlock height={10} width="50%" />
        <SkeletonBlock height={32} width="20%" />
        <SkeletonBlock height={8} />
      </Card>
      <Card>
        <SkeletonBlock height={10} width="60%" />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
