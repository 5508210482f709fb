import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../networkMonitor';

export function createNetInfoMonitor(): NetworkMonitor {
  // The default reachability check polls a third-party URL; the API's own responses serve instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let isConnected = true;
  NetInfo.addEventListener(state => {
    if (isConnected === (state.isConnected !== false)) return;
    isConnected = !isConnected;
    listeners.forEach(listener => listener());
  });
  return {
    isOnline: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
