import { useDeferredValue } from 'react';

/** True until the component has been drawn once. Home defers its dataset reads with it. */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
