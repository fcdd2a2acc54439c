import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import activities from './en/activities.json';
import auth from './en/auth.json';
import clients from './en/clients.json';
import common from './en/common.json';
import entries from './en/entries.json';
import errors from './en/errors.json';
import files from './en/files.json';
import invitations from './en/invitations.json';
import library from './en/library.json';
import lock from './en/lock.json';
import messages from './en/messages.json';
import notifications from './en/notifications.json';
import overview from './en/overview.json';
import security from './en/security.json';
import settings from './en/settings.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  // Values are rendered as text, never as markup.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      translation: {
        activities,
        auth,
        clients,
        common,
        entries,
        errors,
        files,
        invitations,
        library,
        lock,
        messages,
        notifications,
        overview,
        security,
        settings,
      },
    },
  },
});
