import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles';
import { AppText } from '../common';

export function BannerText({ children }: { children: ReactNode }): JSX.Element {
  return (
    <AppText variant="caption" color={colors.textOnDark} style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
});
