/** The navy strip at the top of the screen that holds the banners of open alerts. */

import { useState, type JSX, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { colors, spacing } from '../../styles';
import { PanelText } from '../field';

export interface AlertBarProps {
  /** The device's insets; those in the context already include this bar. */
  insets: EdgeInsets;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function AlertBar({ insets, onHeightChange, children }: AlertBarProps): JSX.Element {
  const maxHeight = useIsLandscape() ? '36%' : '48%';
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasHiddenContent = contentHeight - styles.content.padding > visibleHeight;

  return (
    <View
      testID="alert-bar"
      style={[styles.bar, { maxHeight, paddingLeft: insets.left, paddingRight: insets.right }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <ScrollView
        testID="alert-list"
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, { marginTop: insets.top }]}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      {/* iOS has no persistent scrollbar, so an alert that does not fit would go unnoticed. */}
      {hasHiddenContent && (
        <PanelText variant="captionStrong" color={colors.target} align="center">
          Scroll for more
        </PanelText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.navy },
  list: { flexGrow: 0 },
  content: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs },
});
