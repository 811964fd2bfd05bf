/** The white panel under the map. Its content scrolls on a small screen; its footer stays in view. */

import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, spacing } from '../../styles';

const MAX_HEIGHT_FRACTION = 0.5;

export interface ControlPanelProps {
  /** Includes the bottom safe-area inset. */
  footer: ReactNode;
  children: ReactNode;
}

export function ControlPanel({ footer, children }: ControlPanelProps): JSX.Element {
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.panel, { maxHeight: height * MAX_HEIGHT_FRACTION }]}>
      <ScrollView
        bounces={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
});
