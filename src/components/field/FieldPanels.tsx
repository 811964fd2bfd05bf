/** Arranges panels and buttons over the map; touches between them reach the map. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, touchTarget } from '../../styles';
import { StatusBarScrim } from './StatusBarScrim';

const BUTTON_COLUMN_WIDTH = touchTarget.map + spacing.sm;

export interface FieldPanelsProps {
  header: ReactNode;
  hint: ReactNode;
  sosButton: ReactNode;
  /** Stacked upwards from the corner, in more columns if one does not fit. */
  buttons: ReactNode;
  card: ReactNode;
  /** Reports how much of the map's bottom edge `card` covers, in points. */
  onCardHeightChange: (height: number) => void;
}

export function FieldPanels({
  header,
  hint,
  sosButton,
  buttons,
  card,
  onCardHeightChange,
}: FieldPanelsProps): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { paddingTop: insets.top + spacing.sm }]}>
      <StatusBarScrim />
      <View style={styles.header}>{header}</View>
      <View style={styles.middle}>
        <View style={styles.hint}>{hint}</View>
        {sosButton}
        <View style={[StyleSheet.absoluteFill, styles.buttons]}>{buttons}</View>
      </View>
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
  header: { pointerEvents: 'box-none', gap: spacing.sm },
  middle: { pointerEvents: 'box-none', flex: 1, marginTop: spacing.sm, marginBottom: spacing.md },
  hint: {
    pointerEvents: 'none',
    position: 'absolute',
    left: BUTTON_COLUMN_WIDTH,
    right: BUTTON_COLUMN_WIDTH,
  },
  buttons: {
    pointerEvents: 'box-none',
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
  },
  card: { paddingBottom: spacing.md },
});
