import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../redux/hooks';

/** Applies the appearance setting to system views, such as the keyboard and the share sheet. */
export function useNativeAppearance(): void {
  const { setNativeColorScheme } = useServices();
  const appearance = useAppSelector(state => state.preferences.appearance);
  useEffect(() => {
    setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setNativeColorScheme]);
}
