import { useTranslation } from 'react-i18next';

import { useUpdateLink } from '@/api/links';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { ErrorNotice } from '@/components/error-notice';
import { useConfirm } from '@/confirm/use-confirm';

const SCOPES_BY_REMOVAL = { clear: 'series', skip: 'occurrence', endSeries: 'series' };

/** Clears a single session, or skips one of a series or ends the series. `onRemoved` receives the updated link. */
export function SessionRemovalButtons({ link, onRemoved }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const { mutate, isPending, variables, error } = useUpdateLink(link.id);
  const removals = link.sessionIntervalWeeks ? ['skip', 'endSeries'] : ['clear'];

  async function removeSession(removal) {
    const isConfirmed = await requestConfirmation({
      title: t(`overview.session.${removal}.title`),
      message: t(`overview.session.${removal}.message`),
      confirmLabel: t(`overview.session.${removal}.label`),
      isDestructive: true,
    });

    if (isConfirmed) {
      mutate({ nextSessionAt: null, sessionEditScope: SCOPES_BY_REMOVAL[removal] }, { onSuccess: onRemoved });
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <ButtonRow>
        {removals.map((removal) => (
          <Button
            key={removal}
            isCompact
            isDisabled={isPending}
            isLoading={isPending ? variables.sessionEditScope === SCOPES_BY_REMOVAL[removal] : false}
            label={t(`overview.session.${removal}.label`)}
            variant="dangerText"
            onPress={() => removeSession(removal)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
