/** The dimmed full-screen layer under sheets and dialogs. */

import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../styles';
import { AlertBarOutlet } from './AlertBarOutlet';
import { ToastHost } from './ToastHost';

export interface ModalLayerProps {
  isVisible: boolean;
  justifyContent: 'center' | 'flex-end';
  /** Called on Android Back, VoiceOver's escape gesture and a tap outside `children`. */
  onDismiss?: () => void;
  /** Focus an input here: Android opens no keyboard for `autoFocus` in a window not yet shown. */
  onShow?: () => void;
  keyboardVerticalOffset?: number;
  children: ReactNode;
}

export function ModalLayer({
  isVisible,
  justifyContent,
  onDismiss,
  onShow,
  keyboardVerticalOffset,
  children,
}: ModalLayerProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => onShow?.()}
      onRequestClose={() => onDismiss?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardVerticalOffset}
        style={[
          styles.scrim,
          {
            justifyContent,
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
        onAccessibilityEscape={() => onDismiss?.()}
      >
        {onDismiss && (
          <Pressable
            role="button"
            aria-label="Dismiss"
            style={StyleSheet.absoluteFill}
            onPress={() => onDismiss()}
          />
        )}
        {children}
      </KeyboardAvoidingView>
      {/* A native modal covers the root's alert bar and toast host. */}
      <AlertBarOutlet onCloseModal={onDismiss} />
      {isVisible && <ToastHost />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
});
