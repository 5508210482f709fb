import { act, renderHook } from '@testing-library/react-native';
import { useHiddenCallbacks } from './useHiddenCallbacks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** React Native's Jest preset runs as iOS. */
function hideModal() {
  const onHidden = jest.fn();
  const { result } = renderHook(() => useHiddenCallbacks(onHidden));
  act(() => result.current.onModalHide());
  return { onHidden, emitDismiss: () => act(() => result.current.onDismiss()) };
}

it('calls onHidden only after the native dismissal', () => {
  const { onHidden, emitDismiss } = hideModal();
  expect(onHidden).not.toHaveBeenCalled();
  emitDismiss();
  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('calls onHidden after the timeout when no dismissal is emitted', () => {
  const { onHidden } = hideModal();
  act(() => jest.runAllTimers());
  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('ignores a dismissal that is emitted after the timeout', () => {
  const { onHidden, emitDismiss } = hideModal();
  act(() => jest.runAllTimers());
  emitDismiss();
  expect(onHidden).toHaveBeenCalledTimes(1);
});
