/** A small note over the map. Taps pass through it. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../styles';
import { Icon, type IconName } from '../common';
import { PanelText } from './PanelText';

export interface MapHintProps {
  icon: IconName;
  message: string;
}

export function MapHint({ icon, message }: MapHintProps): JSX.Element {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={16} color={colors.textSecondaryOnDark} />
      <PanelText variant="caption" style={styles.message}>
        {message}
      </PanelText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    pointerEvents: 'none',
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.navyPanel,
  },
  message: { flexShrink: 1 },
});
