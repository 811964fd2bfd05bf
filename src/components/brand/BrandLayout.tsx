/** A full screen with the brand on navy above a white panel. The brand shrinks for the keyboard. */

import { StatusBar } from 'expo-status-bar';
import { useState, type JSX, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles';
import { SheetPanel } from '../common';
import { BrandMark } from './BrandMark';
import { GridBackdrop } from './GridBackdrop';

const MIN_HEIGHT_BY_LAYOUT = { inline: 48, stacked: 250 };

export interface BrandLayoutProps {
  title?: string;
  children: ReactNode;
}

export function BrandLayout({ title, children }: BrandLayoutProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const [brandHeight, setBrandHeight] = useState(MIN_HEIGHT_BY_LAYOUT.stacked);
  const layout = brandHeight >= MIN_HEIGHT_BY_LAYOUT.stacked ? 'stacked' : 'inline';
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <GridBackdrop />
      <View
        style={styles.brandArea}
        onLayout={(event) => setBrandHeight(event.nativeEvent.layout.height)}
      >
        {brandHeight >= MIN_HEIGHT_BY_LAYOUT.inline && <BrandMark layout={layout} />}
      </View>
      <SheetPanel title={title}>{children}</SheetPanel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  brandArea: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
