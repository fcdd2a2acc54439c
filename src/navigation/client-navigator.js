import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';

import { useLink } from '@/api/links';
import { ClientHeader } from '@/components/clients/client-header';
import { LinkGuard } from '@/components/clients/link-guard';
import { Screen } from '@/components/screen';
import { ActivitiesScreen } from '@/screens/activities/activities-screen';
import { EntriesScreen } from '@/screens/entries/entries-screen';
import { FilesScreen } from '@/screens/files/files-screen';
import { MessagesScreen } from '@/screens/messages/messages-screen';
import { OverviewScreen } from '@/screens/overview/overview-screen';
import { useIsMotionReduced } from '@/theme/use-is-motion-reduced';

import { ClientLinkContext } from './client-link-context';
import { ClientTabBar } from './client-tab-bar';
import { ROUTES } from './routes';

const Tab = createMaterialTopTabNavigator();

export function ClientNavigator({ route }) {
  const { t } = useTranslation();
  const { linkId } = route.params;
  const { data: link } = useLink(linkId);
  const isMotionReduced = useIsMotionReduced();

  return (
    <LinkGuard linkId={linkId}>
      <ClientLinkContext value={linkId}>
        <Screen hasOfflineBanner={false} header={<ClientHeader linkId={linkId} />}>
          <Tab.Navigator
            backBehavior="none"
            screenOptions={{ animationEnabled: !isMotionReduced, lazy: true }}
            tabBar={(tabBarProps) => <ClientTabBar {...tabBarProps} />}
          >
            <Tab.Screen
              component={OverviewScreen}
              name={ROUTES.OVERVIEW}
              options={{ title: t('common.tabs.overview'), icon: 'chart-box' }}
            />
            <Tab.Screen
              component={MessagesScreen}
              name={ROUTES.MESSAGES}
              options={{ title: t('common.tabs.messages'), icon: 'message-text', badgeCount: link?.unreadMessageCount }}
            />
            <Tab.Screen
              component={ActivitiesScreen}
              name={ROUTES.ACTIVITIES}
              options={{ title: t('common.tabs.activities'), icon: 'clipboard-check' }}
            />
            <Tab.Screen
              component={EntriesScreen}
              name={ROUTES.ENTRIES}
              options={{ title: t('common.tabs.entries'), icon: 'notebook', badgeCount: link?.unseenResponseCount }}
            />
            <Tab.Screen
              component={FilesScreen}
              name={ROUTES.FILES}
              options={{ title: t('common.tabs.files'), icon: 'folder' }}
            />
          </Tab.Navigator>
        </Screen>
      </ClientLinkContext>
    </LinkGuard>
  );
}
