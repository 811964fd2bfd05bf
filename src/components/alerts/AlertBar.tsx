/** The navy strip at the top of the screen that holds the banners of open alerts. */

import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../styles';

export interface AlertBarProps {
  /** The device's insets; those in the context already include this bar. */
  insets: EdgeInsets;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function AlertBar({ insets, onHeightChange, children }: AlertBarProps): JSX.Element {
  return (
    <View
      testID="alert-bar"
      style={[styles.bar, { paddingLeft: insets.left, paddingRight: insets.right }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <ScrollView
        bounces={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    maxHeight: '48%',
    backgroundColor: colors.navy,
  },
  content: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs },
});
