/** A full-width strip that says why the list cannot load and offers Retry. */

import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { colors, spacing, touchTarget } from '../../styles';
import { AppText, Icon, Touchable } from '../common';

export interface OfflineBannerProps {
  /** Set when the server answered with an error, in which case the phone is not offline. */
  serverErrorMessage?: string;
  isRetrying: boolean;
  onRetry: () => void;
}

export function OfflineBanner({
  serverErrorMessage,
  isRetrying,
  onRetry,
}: OfflineBannerProps): JSX.Element {
  const message = serverErrorMessage ?? "You're offline";
  useScreenReaderMessage(message);
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" color={colors.warningText} />
      <AppText role="alert" variant="bodyStrong" color={colors.warningText} style={styles.message}>
        {message}
      </AppText>
      <Touchable
        aria-label="Retry"
        aria-busy={isRetrying}
        disabled={isRetrying}
        style={styles.retryButton}
        onPress={onRetry}
      >
        {isRetrying ? (
          <ActivityIndicator aria-hidden color={colors.warningText} />
        ) : (
          <AppText variant="bodyStrong" color={colors.warningText} style={styles.retryLabel}>
            Retry
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  retryButton: {
    minHeight: touchTarget.standard,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    opacity: 1,
  },
  retryLabel: { textDecorationLine: 'underline' },
});
