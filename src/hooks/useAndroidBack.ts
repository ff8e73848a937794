import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's Back while `onBack` is defined, for a step or a panel that is not a route. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
