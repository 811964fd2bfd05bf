/** A white panel at the bottom edge that scrolls when its content does not fit. */

import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { colors, radius, spacing } from '../../styles';
import { AppText } from './AppText';
import { FooterBar } from './FooterBar';

export interface SheetPanelProps {
  title?: string;
  children: ReactNode;
  /** Buttons that stay in view while `children` scrolls. */
  footer?: ReactNode;
}

export function SheetPanel({ title, children, footer }: SheetPanelProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const paddingTop = useIsLandscape() ? spacing.lg : spacing.xl;
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  return (
    <View style={styles.sheet}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
      >
        {title !== undefined && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
