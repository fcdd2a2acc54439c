import { createStackNavigator } from '@react-navigation/stack';

import { AssignScreen } from '@/screens/activities/assign-screen';
import { EditAssignmentScreen } from '@/screens/activities/edit-assignment-screen';
import { EntryDetailScreen } from '@/screens/entries/entry-detail-screen';
import { FileViewerScreen } from '@/screens/files/file-viewer-screen';
import { InvitationCodeScreen } from '@/screens/invitations/invitation-code-screen';
import { InvitationsScreen } from '@/screens/invitations/invitations-screen';
import { InviteClientScreen } from '@/screens/invitations/invite-client-screen';
import { RedeemCodeScreen } from '@/screens/invitations/redeem-code-screen';
import { LibraryScreen } from '@/screens/library/library-screen';
import { TemplateEditorScreen } from '@/screens/library/template-editor-screen';
import { MoodHistoryScreen } from '@/screens/overview/mood-history-screen';
import { AccessLogScreen } from '@/screens/security/access-log-screen';
import { ChangePasswordScreen } from '@/screens/security/change-password-screen';
import { DevicesScreen } from '@/screens/security/devices-screen';
import { NewRecoveryCodesScreen } from '@/screens/security/new-recovery-codes-screen';
import { ReplaceAuthenticatorScreen } from '@/screens/security/replace-authenticator-screen';
import { ArchivedClientsScreen } from '@/screens/settings/archived-clients-screen';
import { AvailabilityNoteScreen } from '@/screens/settings/availability-note-screen';
import { ProfileScreen } from '@/screens/settings/profile-screen';

import { ClientNavigator } from './client-navigator';
import { HomeNavigator } from './home-navigator';
import { ROUTES } from './routes';
import { useStackOptions } from './use-stack-options';

const Stack = createStackNavigator();

export function MainNavigator() {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen component={HomeNavigator} name={ROUTES.HOME} />
      <Stack.Screen component={ClientNavigator} getId={({ params }) => params.linkId} name={ROUTES.CLIENT} />
      <Stack.Screen component={InviteClientScreen} name={ROUTES.INVITE_CLIENT} />
      <Stack.Screen component={InvitationCodeScreen} name={ROUTES.INVITATION_CODE} />
      <Stack.Screen component={InvitationsScreen} name={ROUTES.INVITATIONS} />
      <Stack.Screen component={RedeemCodeScreen} name={ROUTES.REDEEM_CODE} />
      <Stack.Screen component={EntryDetailScreen} name={ROUTES.ENTRY_DETAIL} />
      <Stack.Screen component={MoodHistoryScreen} name={ROUTES.MOOD_HISTORY} />
      <Stack.Screen component={LibraryScreen} name={ROUTES.CLIENT_LIBRARY} />
      <Stack.Screen component={AssignScreen} name={ROUTES.ASSIGN} />
      <Stack.Screen component={EditAssignmentScreen} name={ROUTES.EDIT_ASSIGNMENT} />
      <Stack.Screen component={TemplateEditorScreen} name={ROUTES.TEMPLATE_EDITOR} />
      <Stack.Screen component={FileViewerScreen} name={ROUTES.FILE_VIEWER} />
      <Stack.Screen component={ProfileScreen} name={ROUTES.PROFILE} />
      <Stack.Screen component={AvailabilityNoteScreen} name={ROUTES.AVAILABILITY_NOTE} />
      <Stack.Screen component={ArchivedClientsScreen} name={ROUTES.ARCHIVED_CLIENTS} />
      <Stack.Screen component={ChangePasswordScreen} name={ROUTES.CHANGE_PASSWORD} />
      <Stack.Screen component={NewRecoveryCodesScreen} name={ROUTES.NEW_RECOVERY_CODES} />
      <Stack.Screen component={ReplaceAuthenticatorScreen} name={ROUTES.REPLACE_AUTHENTICATOR} />
      <Stack.Screen component={DevicesScreen} name={ROUTES.DEVICES} />
      <Stack.Screen component={AccessLogScreen} name={ROUTES.ACCESS_LOG} />
    </Stack.Navigator>
  );
}
