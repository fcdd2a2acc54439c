// A comment names the route's params.
export const ROUTES = {
  SIGN_IN: 'SignIn',
  SIGN_UP: 'SignUp',
  VERIFY_EMAIL: 'VerifyEmail',
  ENROLL_AUTHENTICATOR: 'EnrollAuthenticator',
  MFA_CODE: 'MfaCode',
  RECOVERY_CODE: 'RecoveryCode',
  FORGOT_PASSWORD: 'ForgotPassword',
  RESET_PASSWORD: 'ResetPassword',

  HOME: 'Home',
  CLIENTS: 'Clients',
  LIBRARY: 'Library',
  NOTIFICATIONS: 'Notifications',
  SETTINGS: 'Settings',

  CLIENT: 'Client', // { linkId }
  OVERVIEW: 'Overview',
  MESSAGES: 'Messages', // { quote? }
  ACTIVITIES: 'Activities',
  ENTRIES: 'Entries',
  FILES: 'Files',

  INVITE_CLIENT: 'InviteClient',
  INVITATION_CODE: 'InvitationCode', // { invitation }
  INVITATIONS: 'Invitations',
  REDEEM_CODE: 'RedeemCode',
  ENTRY_DETAIL: 'EntryDetail', // { linkId, responseId }
  MOOD_HISTORY: 'MoodHistory', // { linkId }
  CLIENT_LIBRARY: 'ClientLibrary', // { linkId }
  ASSIGN: 'Assign', // { templateId, linkIds }
  EDIT_ASSIGNMENT: 'EditAssignment', // { linkId, assignmentId }
  TEMPLATE_EDITOR: 'TemplateEditor', // { templateId? } to edit, { sourceTemplateId? } to copy
  FILE_VIEWER: 'FileViewer', // { linkId, file: { id, name, mimeType, sizeBytes } }

  PROFILE: 'Profile',
  AVAILABILITY_NOTE: 'AvailabilityNote',
  ARCHIVED_CLIENTS: 'ArchivedClients',
  CHANGE_PASSWORD: 'ChangePassword',
  NEW_RECOVERY_CODES: 'NewRecoveryCodes',
  REPLACE_AUTHENTICATOR: 'ReplaceAuthenticator',
  DEVICES: 'Devices',
  ACCESS_LOG: 'AccessLog',
};
