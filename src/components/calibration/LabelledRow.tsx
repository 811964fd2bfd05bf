/** A row of controls after a label column of fixed width. */

import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors } from '../../styles';
import { AppText } from '../common';

export interface LabelledRowProps {
  label: string;
  /** Replaces `label` on a narrow screen. */
  shortLabel?: string;
  children: ReactNode;
}

export function LabelledRow({
  label,
  shortLabel = label,
  children,
}: LabelledRowProps): JSX.Element {
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="label"
        color={colors.textSecondary}
        maxFontSizeMultiplier={1.2}
        style={{ minWidth: isNarrow ? 52 : 80 }}
      >
        {isNarrow ? shortLabel : label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
