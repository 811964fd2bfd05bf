/** The target's MGRS reference and the live distance to it. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  formatBearing,
  formatDistance,
  formatMgrs,
  type Position,
} from '../../core/geo';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors, radius, spacing, touchTarget } from '../../styles';
import { ActionButton, AppText, IconButton, Touchable } from '../common';
import { MapPanel } from './MapPanel';

export interface TargetCardProps {
  target: Position;
  ownPosition: Position | null;
  onShow: () => void;
  onShare: () => void;
  onClear: () => void;
}

export function TargetCard({
  target,
  ownPosition,
  onShow,
  onShare,
  onClear,
}: TargetCardProps): JSX.Element {
  const isNarrow = useIsNarrowScreen();
  return (
    <MapPanel testID="target-card" stripeColor={colors.target} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.badge}>
          <AppText aria-label="Target" variant="captionStrong" color={colors.navy}>
            TGT
          </AppText>
        </View>
        <AppText
          variant="coordinates"
          color={colors.textOnDark}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.mainText}
        >
          {formatMgrs(target)}
        </AppText>
      </View>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Shows the target on the map"
          style={styles.reading}
          onPress={onShow}
        >
          {ownPosition ? (
            <>
              <AppText
                variant={isNarrow ? 'title' : 'display'}
                color={colors.textOnDark}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatDistance(calculateDistanceMeters(ownPosition, target))}
              </AppText>
              <AppText variant="bodyStrong" color={colors.textSecondaryOnDark}>
                {formatBearing(calculateBearingDegrees(ownPosition, target))}
              </AppText>
            </>
          ) : (
            <AppText color={colors.textSecondaryOnDark}>Distance needs a GPS fix</AppText>
          )}
        </Touchable>
        <IconButton
          icon="flag-outline"
          label="Mark for your force"
          variant="raised"
          onPress={onShare}
        />
        <ActionButton label="Clear" variant="raised" style={styles.button} onPress={onClear} />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainText: { flex: 1 },
  reading: {
    flex: 1,
    minHeight: touchTarget.map,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.target,
  },
  button: { minHeight: touchTarget.map, paddingHorizontal: spacing.lg },
});
