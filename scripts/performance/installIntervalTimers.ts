/** redux-persist needs these. React Native provides them, and the Hermes command-line VM does not. */
export function installIntervalTimers(): void {
  interface Interval {
    isActive: boolean;
  }

  function setInterval(callback: () => void, delayMs: number): Interval {
    const interval = { isActive: true };
    function runCallback(): void {
      if (!interval.isActive) return;
      callback();
      setTimeout(runCallback, delayMs);
    }
    setTimeout(runCallback, delayMs);
    return interval;
  }

  function clearInterval(interval: Interval): void {
    interval.isActive = false;
  }

  Object.assign(globalThis, { setInterval, clearInterval });
}
