/** Arranges panels and buttons over the map; touches between them reach the map. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles';
import { StatusBarScrim } from './StatusBarScrim';

export interface FieldPanelsProps {
  header: ReactNode;
  buttons: ReactNode;
  card: ReactNode;
  /** Reports how much of the map's bottom edge `card` covers, in points. */
  onCardHeightChange: (height: number) => void;
}

export function FieldPanels({
  header,
  buttons,
  card,
  onCardHeightChange,
}: FieldPanelsProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { paddingTop: insets.top + spacing.sm }]}>
      <StatusBarScrim />
      <View style={styles.header}>{header}</View>
      <View style={styles.buttons}>{buttons}</View>
      <View
        testID="card-slot"
        style={card ? styles.card : null}
        onLayout={({ nativeEvent }) => onCardHeightChange(nativeEvent.layout.height)}
      >
        {card}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', paddingHorizontal: spacing.md },
  header: { pointerEvents: 'box-none', flex: 1, gap: spacing.sm },
  buttons: { alignSelf: 'flex-end', gap: spacing.sm, marginBottom: spacing.md },
  card: { paddingBottom: spacing.md },
});
