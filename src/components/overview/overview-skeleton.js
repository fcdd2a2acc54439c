import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';

import { FigureRow } from './figure-card';

export function OverviewSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={10} width="30%" />
        <SkeletonBlock width="50%" />
      </Card>
      <SkeletonBlock style={styles.pager} width="30%" />
      <StatisticsBlocks />
    </Skeleton>
  );
}

export function StatisticsSkeleton() {
  return (
    <Skeleton>
      <StatisticsBlocks />
    </Skeleton>
  );
}

function StatisticsBlocks() {
  const figure = (
    <Card style={styles.figure}>
      <SkeletonBlock height={10} width="70%" />
      <SkeletonBlock height={30} width="45%" />
      <SkeletonBlock height={10} width="85%" />
    </Card>
  );

  return (
    <>
      <FigureRow>
        {figure}
        {figure}
      </FigureRow>
      <Card>
        <SkeletonBlock width="25%" />
        <SkeletonBlock height={170} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { alignSelf: 'center', marginVertical: 11 },
  figure: { flex: 1 },
});
