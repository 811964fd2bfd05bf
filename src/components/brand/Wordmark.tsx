/** The product name as it is set beside or below the logo. */

import type { JSX } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../styles';
import { AppText } from '../common';

export interface WordmarkProps {
  size: 'regular' | 'large';
}

export function Wordmark({ size }: WordmarkProps): JSX.Element {
  return (
    <AppText
      role="heading"
      variant="title"
      color={colors.textOnDark}
      allowFontScaling={false}
      style={[styles.wordmark, styles[size]]}
    >
      Squadgrid
    </AppText>
  );
}

const styles = StyleSheet.create({
  wordmark: { textTransform: 'uppercase' },
  regular: { letterSpacing: 1.6 },
  large: { fontSize: 46, lineHeight: 54, letterSpacing: 3 },
});
