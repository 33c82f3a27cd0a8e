import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `close` is given and its screen is on top, Android's back button calls it. */
export function useBackButton(close: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!close || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => listener.remove();
    }, [close]),
  );
}
