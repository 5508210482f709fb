import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

/** iOS emits no `onDismiss` for a modal that it never presented, such as one on a covered screen. */
const DISMISS_TIMEOUT_MS = 500;

interface HiddenCallbacks {
  onModalHide: () => void;
  onDismiss?: () => void;
}

/**
 * The modal props that call `onHidden` once another modal can open. On iOS, `onModalHide` precedes
 * the native dismissal, during which UIKit refuses to present.
 */
export function useHiddenCallbacks(onHidden?: () => void): HiddenCallbacks {
  const [isDismissing, setIsDismissing] = useState(false);

  function finishDismissal(): void {
    if (!isDismissing) return;
    setIsDismissing(false);
    onHidden?.();
  }

  const handleTimeout = useEffectEvent(finishDismissal);
  useEffect(() => {
    if (!isDismissing) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isDismissing]);

  return Platform.OS === 'ios'
    ? { onModalHide: () => setIsDismissing(true), onDismiss: finishDismissal }
    : { onModalHide: () => onHidden?.() };
}
