// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { App } from '@/app';
import { nativeServices } from '@/services/native/native-services';
import { deleteStaleTemporaryFiles } from '@/services/native/temporary-files';

import { name as appName } from './app.json';

function Root() {
  return <App services={nativeServices} />;
}

deleteStaleTemporaryFiles();
AppRegistry.registerComponent(appName, () => Root);
