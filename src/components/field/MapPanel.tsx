/** The navy surface of everything that floats over the map. */

import type { JSX } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, shadows, spacing } from '../../styles';

export interface MapPanelProps extends ViewProps {
  stripeColor?: string;
}

export function MapPanel({ stripeColor, style, ...viewProps }: MapPanelProps): JSX.Element {
  return (
    <View
      style={[
        styles.panel,
        stripeColor !== undefined && [styles.stripe, { borderLeftColor: stripeColor }],
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.floating,
    padding: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.navyPanel,
  },
  stripe: { borderLeftWidth: 4 },
});
