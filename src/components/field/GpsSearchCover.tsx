/** Covers the map while there is no position to center it on. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../../styles';
import { AppText, Icon } from '../common';
import { useIsMapShort } from './useIsMapShort';

export function GpsSearchCover(): JSX.Element {
  const insets = useSafeAreaInsets();
  const isMapShort = useIsMapShort();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { paddingTop: insets.top }]}>
      {!isMapShort && (
        <View style={styles.halo}>
          <Icon name="navigate" size={32} color={colors.textOnDark} />
        </View>
      )}
      <AppText role="heading" variant="title" color={colors.textOnDark} align="center">
        Finding your position
      </AppText>
      <AppText color={colors.textOnDark} align="center" style={styles.message}>
        The first fix can take a minute. It comes fastest under open sky.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  halo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.haloFill,
  },
  message: { maxWidth: 260 },
});
