import { useTranslation } from 'react-i18next';

import { usePractitioner } from '@/api/practitioner';
import { Avatar } from '@/components/avatar';
import { Header } from '@/components/header';
import { ListRow } from '@/components/list-row';
import { QueryBody } from '@/components/query-body';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { SectionTitle } from '@/components/section-title';
import { AlertsNotice } from '@/components/settings/alerts-notice';
import { AutoLockRow } from '@/components/settings/auto-lock-row';
import { PreferenceSwitch } from '@/components/settings/preference-switch';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { ROUTES } from '@/navigation/routes';
import { getTimeZoneCity } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePractitioner();
  const getNavigationProps = (routeName) => ({ hasChevron: true, onPress: () => navigation.navigate(routeName) });

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <QueryBody query={query}>
        {({ displayName, credential, timeZone, availabilityNote, remainingRecoveryCodeCount }) => (
          <>
            <AlertsNotice />
            <RowGroup>
              <ListRow
                leading={<Avatar name={displayName} />}
                subtitle={joinDetails(
                  t(`auth.credentials.${credential}`),
                  t('auth.timeZone.value', { city: getTimeZoneCity(timeZone) }),
                )}
                title={displayName}
                titleVariant="bodyBold"
                {...getNavigationProps(ROUTES.PROFILE)}
              />
            </RowGroup>

            <SectionTitle title={t('settings.sections.alerts')} />
            <RowGroup>
              <PreferenceSwitch fieldName="messagingEnabled" icon="message-text-outline" />
              <PreferenceSwitch fieldName="notifyOnMessage" icon="bell-outline" />
              <PreferenceSwitch fieldName="notifyOnCompletion" icon="clipboard-check-outline" />
              <PreferenceSwitch fieldName="notifyOnHelpRequest" icon="flag-outline" />
            </RowGroup>

            <SectionTitle title={t('settings.sections.practice')} />
            <RowGroup>
              <ListRow
                icon="calendar-clock-outline"
                subtitle={t(availabilityNote ? 'settings.availability.isSet' : 'settings.availability.isNotSet')}
                title={t('settings.availability.title')}
                {...getNavigationProps(ROUTES.AVAILABILITY_NOTE)}
              />
              <ListRow
                icon="archive-outline"
                title={t('settings.archived.title')}
                {...getNavigationProps(ROUTES.ARCHIVED_CLIENTS)}
              />
            </RowGroup>

            <SectionTitle title={t('settings.sections.security')} />
            <RowGroup>
              <AutoLockRow />
              <ListRow
                icon="cellphone-key"
                title={t('security.devices.title')}
                {...getNavigationProps(ROUTES.DEVICES)}
              />
              <ListRow
                icon="history"
                title={t('security.accessLog.title')}
                {...getNavigationProps(ROUTES.ACCESS_LOG)}
              />
              <ListRow
                icon="form-textbox-password"
                title={t('security.password.title')}
                {...getNavigationProps(ROUTES.CHANGE_PASSWORD)}
              />
              <ListRow
                icon="shield-key-outline"
                title={t('security.authenticator.header')}
                {...getNavigationProps(ROUTES.REPLACE_AUTHENTICATOR)}
              />
              <ListRow
                icon="lifebuoy"
                subtitle={t('security.recoveryCodes.remaining', { count: remainingRecoveryCodeCount })}
                title={t('auth.recoveryCodes.header')}
                {...getNavigationProps(ROUTES.NEW_RECOVERY_CODES)}
              />
            </RowGroup>

            <SignOutButton />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
