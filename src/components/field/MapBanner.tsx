/** An amber warning under the position bar. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing } from '../../styles';
import { AppText, Icon, type IconName } from '../common';

export interface MapBannerProps {
  icon: IconName;
  message: string;
}

export function MapBanner({ icon, message }: MapBannerProps): JSX.Element {
  return (
    <View style={styles.banner}>
      <Icon name={icon} color={colors.navy} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="bodyStrong"
        color={colors.navy}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.target,
  },
  message: { flex: 1 },
});
