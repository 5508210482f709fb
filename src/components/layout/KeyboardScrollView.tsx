import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '../../theme';

/** A scroll view that reveals its focused input, and the hint below it, after the keyboard has shrunk it. */
export function KeyboardScrollView({
  ref,
  onScroll,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput() as View | null;
      if (!input || !contentRef.current) return;
      // measureLayout calls back only for an input inside this scroll view.
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + spacing.xl - viewport.current.height;
        if (minOffset > viewport.current.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={event => (viewport.current.height = event.nativeEvent.layout.height)}
    />
  );
}
