/** A player in a unit's list. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, touchTarget } from '../../styles';
import { AppText, Touchable } from '../common';

export interface PlayerRowProps {
  callsign: string;
  status: string;
  isActive: boolean;
  onPress: () => void;
}

export function PlayerRow({ callsign, status, isActive, onPress }: PlayerRowProps): JSX.Element {
  return (
    <Touchable aria-label={`${callsign}, ${status}`} style={styles.row} onPress={onPress}>
      <View
        style={[styles.dot, { backgroundColor: isActive ? colors.success : colors.inputBorder }]}
      />
      <View style={styles.texts}>
        <AppText style={styles.text}>{callsign}</AppText>
        <AppText variant="caption" color={colors.textSecondary} style={styles.text}>
          {status}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
