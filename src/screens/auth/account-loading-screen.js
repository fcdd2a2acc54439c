import { useTranslation } from 'react-i18next';

import { SwitchAccountButton } from '@/components/auth/switch-account-button';
import { Header } from '@/components/header';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Spinner } from '@/components/spinner';
import { SplashScreen } from '@/screens/auth/splash-screen';

/** Shown while the profile is neither cached nor loaded. */
export function AccountLoadingScreen({ practitionerQuery }) {
  const { t } = useTranslation();

  if (practitionerQuery.isFetching) {
    return (
      <SplashScreen>
        <Spinner color="onHeader" />
      </SplashScreen>
    );
  }
  return (
    <Screen background="surface" hasOfflineBanner={false} header={<Header title={t('auth.appName')} />}>
      <ScrollBody>
        <QueryPlaceholder query={practitionerQuery} />
        <SwitchAccountButton />
      </ScrollBody>
    </Screen>
  );
}
