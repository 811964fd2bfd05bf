/** A row of controls after a short label. The labels of adjacent rows form a column. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../styles';
import { AppText } from '../common';

const LABEL_WIDTH = 48;
const MAX_LABEL_SCALE = 1.2;

export interface LabelledRowProps {
  label: string;
  children: ReactNode;
}

export function LabelledRow({ label, children }: LabelledRowProps): JSX.Element {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="label"
        color={colors.textSecondary}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ minWidth: LABEL_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE) }}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
