import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useHiddenCallbacks } from './useHiddenCallbacks';

export interface ModalProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  /** iOS presents one modal at a time, so open the next modal or share sheet from this callback. */
  onHidden?: () => void;
}

interface AppModalProps extends ModalProps {
  position: 'bottom' | 'center';
  accessibilityLabel: string;
}

/** The only importer of react-native-modal, which depends on the deprecated `InteractionManager`. */
export function AppModal({
  isVisible,
  onClose,
  onHidden,
  position,
  accessibilityLabel,
  children,
}: AppModalProps): ReactNode {
  const isSliding = !useReducedMotion() && position === 'bottom';
  const hiddenCallbacks = useHiddenCallbacks(onHidden);
  return (
    <Modal
      aria-label={accessibilityLabel}
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...hiddenCallbacks}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={220}
      animationOutTiming={180}
      backdropOpacity={0.5}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, styles[position]]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
