/** The logo with the product name: `inline` for a header, `stacked` with the tagline for a full screen. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { AppText } from '../common';
import { Logo } from './Logo';

export interface BrandMarkProps {
  layout: 'inline' | 'stacked';
}

export function BrandMark({ layout }: BrandMarkProps): JSX.Element {
  const isStacked = layout === 'stacked';
  return (
    <View style={[styles.mark, { flexDirection: isStacked ? 'column' : 'row' }]}>
      <Logo size={isStacked ? 132 : 40} />
      <AppText
        role="heading"
        variant="title"
        color={colors.textOnDark}
        allowFontScaling={false}
        style={[styles.name, isStacked && styles.largeName]}
      >
        Squadgrid
      </AppText>
      {isStacked && (
        <AppText color={colors.textSecondaryOnDark} align="center">
          Your whole team on one field map.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', gap: spacing.sm },
  name: { letterSpacing: 1.6, textTransform: 'uppercase' },
  largeName: { fontSize: 46, lineHeight: 54, letterSpacing: 3 },
});
