import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time that the app returns to the foreground. */
export function useRunWhenActive(callback: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
