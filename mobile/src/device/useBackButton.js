import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While there is an `onBack`, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onBack) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!onBack || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
}
