import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotifications } from '@/api/notifications';
import { usePushNotifications } from '@/notifications/use-push-notifications';
import { ClientsScreen } from '@/screens/clients/clients-screen';
import { LibraryScreen } from '@/screens/library/library-screen';
import { NotificationsScreen } from '@/screens/notifications/notifications-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { createStyleHook } from '@/theme/create-style-hook';

import { ROUTES } from './routes';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator();

export function HomeNavigator() {
  const { t } = useTranslation();
  const unreadCount = useNotifications().data?.unreadCount;

  usePushNotifications();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <HomeTabBar {...tabBarProps} />}>
      <Tab.Screen
        component={ClientsScreen}
        name={ROUTES.CLIENTS}
        options={{ title: t('common.tabs.clients'), icon: 'account-multiple' }}
      />
      <Tab.Screen
        component={LibraryScreen}
        name={ROUTES.LIBRARY}
        options={{ title: t('common.tabs.library'), icon: 'book-open-variant' }}
      />
      <Tab.Screen
        component={NotificationsScreen}
        name={ROUTES.NOTIFICATIONS}
        options={{ title: t('common.tabs.notifications'), icon: 'bell', badgeCount: unreadCount }}
      />
      <Tab.Screen
        component={SettingsScreen}
        name={ROUTES.SETTINGS}
        options={{ title: t('common.tabs.settings'), icon: 'cog' }}
      />
    </Tab.Navigator>
  );
}

function HomeTabBar({ insets, ...tabBarProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      <TabBar {...tabBarProps} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tabBar: { backgroundColor: colors.surface, borderTopColor: colors.cardBorder, borderTopWidth: 1 },
}));
