import { useReducer } from 'react';
import { useServices } from '../context/ServicesContext';
import { useRunWhenActive } from './useRunWhenActive';

/** The time of this render. The caller renders again when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const { getCurrentTime } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useRunWhenActive(forceRender);
  return getCurrentTime();
}
