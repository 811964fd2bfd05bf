/**
 * Arranges panels and buttons over the map; touches between them reach the map. Both orientations
 * share one tree, so that a rotation does not interrupt a held SOS button.
 */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { spacing, touchTarget } from '../../styles';
import { StatusBarScrim } from './StatusBarScrim';

const BUTTON_COLUMN_WIDTH = touchTarget.map + spacing.sm;
const GOOGLE_LOGO_WIDTH = 76;

export interface FieldPanelsProps {
  positionBar: ReactNode;
  /** Shown beside `positionBar`, which leaves room for it only in landscape. */
  toolbar: ReactNode;
  warning: ReactNode;
  hint: ReactNode;
  sosButton: ReactNode;
  /** Stacked upwards from the corner, in more columns if one does not fit. */
  buttons: ReactNode;
  card: ReactNode;
  /** Reports how much of the map's bottom edge `card` covers, in points. */
  onCardHeightChange: (height: number) => void;
}

export function FieldPanels({
  positionBar,
  toolbar,
  warning,
  hint,
  sosButton,
  buttons,
  card,
  onCardHeightChange,
}: FieldPanelsProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const orientationStyles = isLandscape ? landscapeStyles : portraitStyles;
  const edges = {
    top: insets.top + spacing.sm,
    left: Math.max(insets.left, spacing.md),
    right: Math.max(insets.right, spacing.md),
    // In portrait, the toolbar below the map contains the bottom inset.
    bottom: Math.max(isLandscape ? insets.bottom : 0, spacing.md),
  };
  return (
    <>
      <StatusBarScrim />
      <View style={[styles.layer, edges]}>
        <View style={[styles.row, styles.header]}>
          <View style={orientationStyles.positionBar}>{positionBar}</View>
          {toolbar}
        </View>
        {!isLandscape && warning}
        <View style={styles.middle}>
          <View style={styles.row}>
            {sosButton}
            <View style={[styles.notices, orientationStyles.notices]}>
              {isLandscape && warning}
              {hint}
            </View>
          </View>
          <View style={[StyleSheet.absoluteFill, styles.buttons]}>{buttons}</View>
        </View>
        {card ? (
          <View
            testID="card-slot"
            style={orientationStyles.card}
            onLayout={({ nativeEvent }) =>
              onCardHeightChange(nativeEvent.layout.height + edges.bottom)
            }
          >
            {card}
          </View>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', position: 'absolute', gap: spacing.sm },
  row: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  header: { justifyContent: 'space-between' },
  middle: { pointerEvents: 'box-none', flex: 1 },
  notices: { pointerEvents: 'box-none', gap: spacing.sm },
  buttons: {
    pointerEvents: 'box-none',
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
  },
});

const portraitStyles = StyleSheet.create({
  positionBar: { flex: 1 },
  notices: { flex: 1, marginRight: BUTTON_COLUMN_WIDTH },
  card: { pointerEvents: 'box-none' },
});

const landscapeStyles = StyleSheet.create({
  positionBar: { flex: 1, maxWidth: 340 },
  notices: { maxWidth: 340 },
  card: {
    pointerEvents: 'box-none',
    position: 'absolute',
    bottom: 0,
    left: GOOGLE_LOGO_WIDTH,
    right: 2 * BUTTON_COLUMN_WIDTH,
    maxWidth: 400,
  },
});
