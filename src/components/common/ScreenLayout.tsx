/** A stacked screen: header, scrolling content and a footer that stays above the keyboard. */

import type { JSX, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../styles';
import { FooterBar } from './FooterBar';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

export interface ScreenLayoutProps extends HeaderBarProps {
  children: ReactNode;
  footer?: ReactNode;
  /** False when `children` is a virtualized list, which scrolls itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function ScreenLayout({
  children,
  footer,
  isScrollable = true,
  scrollRef,
  ...headerProps
}: ScreenLayoutProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  return (
    // Android is edge-to-edge and does not resize the window, so it needs `padding` as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the footer's padding for the home indicator.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      <HeaderBar {...headerProps} />
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
