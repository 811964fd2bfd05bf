/** An amber warning under the position bar. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing, touchTarget } from '../../styles';
import { AppText, Icon, Touchable, type IconName } from '../common';

export interface MapBannerProps {
  icon: IconName;
  message: string;
  onRetry?: () => void;
}

export function MapBanner({ icon, message, onRetry }: MapBannerProps): JSX.Element {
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
      {onRetry && (
        <Touchable style={styles.retry} onPress={onRetry}>
          <AppText variant="heading" color={colors.navy} style={styles.retryLabel}>
            Retry
          </AppText>
        </Touchable>
      )}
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

    borderRadius: radius.card,
    backgroundColor: colors.target,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
  retry: {
    minWidth: touchTarget.map,
    minHeight: touchTarget.map,
    alignItems: 'center',
    justifyContent: 'center',
  },
  retryLabel: { textDecorationLine: 'underline' },
});
