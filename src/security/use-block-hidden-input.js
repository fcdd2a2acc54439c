import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

function exitApp() {
  BackHandler.exitApp();
  return true;
}

/** While mounted, keeps the keyboard and Android's back button from acting on the screens under the lock. */
export function useBlockHiddenInput() {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', exitApp) : null;
    return () => subscription?.remove();
  }, []);
}
