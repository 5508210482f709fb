export interface NetworkMonitor {
  /** True until the device is known to be offline. */
  isOnline(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
