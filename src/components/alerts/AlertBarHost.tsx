/**
 * Draws the alert bar and toasts above `children`. The bar's height becomes their top safe-area
 * inset, so each screen makes room for it as it does for the status bar.
 */

import { useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertBarContext, AlertBarOutlet, ToastHost } from '../common';
import { AlertBar } from './AlertBar';

export interface AlertBarHostProps {
  /** Called for the root and for each open modal, which passes `closeModal`. Null hides the bar. */
  renderBanners: ((closeModal?: () => void) => ReactNode) | null;
  children: ReactNode;
}

export function AlertBarHost({ renderBanners, children }: AlertBarHostProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(insets.top);
  const renderBar =
    renderBanners &&
    ((closeModal?: () => void): ReactNode => (
      <AlertBar insets={insets} onHeightChange={setBarHeight}>
        {renderBanners(closeModal)}
      </AlertBar>
    ));

  return (
    <View style={styles.host}>
      <AlertBarContext value={renderBar}>
        <SafeAreaInsetsContext value={renderBar ? { ...insets, top: barHeight } : insets}>
          {children}
          <AlertBarOutlet />
          <ToastHost />
        </SafeAreaInsetsContext>
      </AlertBarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
