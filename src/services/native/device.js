import { Linking, Platform } from 'react-native';

/** @type {import('../interfaces').Device} */
export const device = {
  getName: () => (Platform.OS === 'ios' ? 'iPhone' : Platform.constants.Model),

  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },

  openSettings: () => Linking.openSettings(),
};
