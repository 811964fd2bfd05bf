/** A modal sheet at the bottom edge. Without `onDismiss` it blocks the screen. */

import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../../styles';
import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';

export interface BottomSheetProps {
  isVisible: boolean;
  title?: string;
  onDismiss?: () => void;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  children,
}: BottomSheetProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer isVisible={isVisible} justifyContent="flex-end" onDismiss={onDismiss}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.sheet}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {title !== undefined && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
});
