import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { DetailHeader } from '@/components/detail-header';
import { EmptyState } from '@/components/empty-state';
import { QueryBody } from '@/components/query-body';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonBlock } from '@/components/skeleton';
import { FIELD_HEIGHT } from '@/theme/tokens';

/** The screen of a form whose record is not in the data of `queries`: still loading, not loadable, or gone. */
export function UnavailableForm({ title, queries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = queries.find(({ data }) => data === undefined) ?? queries[0];

  return (
    <Screen background="surface" header={<DetailHeader title={title} />}>
      <QueryBody query={query} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            icon="clipboard-off-outline"
            message={t('activities.unavailable.message')}
            title={t('activities.unavailable.title')}
          >
            <Button label={t('activities.unavailable.goBack')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </QueryBody>
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={24} width="60%" />
      <SkeletonBlock height={FIELD_HEIGHT} />
      <SkeletonBlock height={FIELD_HEIGHT} />
      <SkeletonBlock height={2 * FIELD_HEIGHT} />
    </Skeleton>
  );
}
