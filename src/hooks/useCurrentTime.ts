import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';

/** The time of this render. The caller renders again when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const { getCurrentTime } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') forceRender();
    });
    return () => subscription.remove();
  }, []);
  return getCurrentTime();
}
