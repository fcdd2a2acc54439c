import { useTranslation } from 'react-i18next';

import { useResponse } from '@/api/responses';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { LinkGuard } from '@/components/clients/link-guard';
import { DetailHeader } from '@/components/detail-header';
import { AnswerList } from '@/components/entries/answer-list';
import { EntryHeading } from '@/components/entries/entry-heading';
import { EntrySkeleton } from '@/components/entries/entry-skeleton';
import { HelpRequestCard } from '@/components/entries/help-request-card';
import { MoodCard } from '@/components/entries/mood-card';
import { openReply } from '@/components/entries/open-reply';
import { ScoreCard } from '@/components/entries/score-card';
import { useSeenMarker } from '@/components/entries/use-seen-marker';
import { QueryBody } from '@/components/query-body';
import { Screen } from '@/components/screen';
import { ROUTES } from '@/navigation/routes';

export function EntryDetailScreen({ navigation, route }) {
  const { linkId, responseId } = route.params;
  const { t } = useTranslation();
  const query = useResponse(linkId, responseId);

  useSeenMarker(linkId, responseId, query);

  const footer = (
    <ButtonRow>
      <Button
        label={t('entries.sendActivity')}
        variant="outline"
        onPress={() => navigation.navigate(ROUTES.CLIENT_LIBRARY, { linkId })}
      />
      <Button
        icon="reply"
        label={t('entries.reply')}
        onPress={() => openReply(navigation, linkId, { ...query.data, responseId })}
      />
    </ButtonRow>
  );

  return (
    <LinkGuard linkId={linkId}>
      <Screen footer={query.data ? footer : null} header={<DetailHeader title={t('entries.detailTitle')} />}>
        <QueryBody query={query} skeleton={<EntrySkeleton />}>
          {(response) => (
            <>
              <EntryHeading response={response} />
              {response.helpRequests.map((helpRequest) => (
                <HelpRequestCard key={helpRequest.id} helpRequest={helpRequest} />
              ))}
              {response.score ? <ScoreCard score={response.score} /> : null}
              <MoodCard response={response} />
              <AnswerList response={response} />
            </>
          )}
        </QueryBody>
      </Screen>
    </LinkGuard>
  );
}
