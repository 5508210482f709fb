import type { ComponentProps, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and pressed and disabled feedback. A busy control is not dimmed. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

/** A control inside `SwipeToDelete`: the swipe cancels its press. */
export function SwipeTouchable({
  'aria-label': accessibilityLabel,
  style,
  ...pressableProps
}: Omit<ComponentProps<typeof GesturePressable>, 'style' | 'role'> &
  Pick<TouchableProps, 'style'>): ReactNode {
  return (
    <GesturePressable
      role="button"
      // The native button of Gesture Handler ignores `aria-label`.
      accessibilityLabel={accessibilityLabel}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
