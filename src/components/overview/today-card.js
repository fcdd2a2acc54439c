import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { EntryRow } from '@/components/entries/entry-row';
import { useOpenEntry } from '@/components/entries/use-open-entry';

import { TitledCard } from './titled-card';

/** The entries of the session's day, which the week before the session does not cover. */
export function TodayCard({ responses }) {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();

  if (responses.length === 0) {
    return null;
  }

  return (
    <TitledCard isPadded={false} title={t('common.today')}>
      {responses.map((response) => (
        <Fragment key={response.id}>
          <Divider bold />
          <EntryRow response={response} onOpen={openEntry} />
        </Fragment>
      ))}
    </TitledCard>
  );
}
