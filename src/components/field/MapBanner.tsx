/** An amber warning under the position bar. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { colors, radius, shadows, spacing, touchTarget } from '../../styles';
import { Icon, Touchable, type IconName } from '../common';
import { PanelText } from './PanelText';

export interface MapBannerProps {
  icon: IconName;
  message: string;
  onRetry?: () => void;
}

export function MapBanner({ icon, message, onRetry }: MapBannerProps): JSX.Element {
  useScreenReaderMessage(message);
  return (
    <View style={styles.banner}>
      <Icon name={icon} color={colors.navy} />
      <PanelText role="alert" variant="bodyStrong" color={colors.navy} style={styles.message}>
        {message}
      </PanelText>
      {onRetry && (
        <Touchable style={styles.retry} onPress={onRetry}>
          <PanelText variant="heading" color={colors.navy} style={styles.retryLabel}>
            Retry
          </PanelText>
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
  message: { flexShrink: 1, paddingVertical: spacing.xs },
  retry: {
    marginLeft: 'auto',
    minWidth: touchTarget.map,
    minHeight: touchTarget.map,
    alignItems: 'center',
    justifyContent: 'center',
  },
  retryLabel: { textDecorationLine: 'underline' },
});
