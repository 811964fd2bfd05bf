/** The distance and true bearing from the user to the target. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  formatBearing,
  formatDistance,
  type Position,
} from '../../core/geo';
import { colors, spacing } from '../../styles';
import { PanelText } from './PanelText';

export interface TargetDistanceProps {
  target: Position;
  ownPosition: Position | null;
  isSmall: boolean;
}

export function TargetDistance({ target, ownPosition, isSmall }: TargetDistanceProps): JSX.Element {
  return (
    <View style={styles.row}>
      {ownPosition ? (
        <>
          <PanelText variant={isSmall ? 'title' : 'display'} numberOfLines={1} adjustsFontSizeToFit>
            {formatDistance(calculateDistanceMeters(ownPosition, target))}
          </PanelText>
          <PanelText variant="bodyStrong" color={colors.textSecondaryOnDark}>
            {formatBearing(calculateBearingDegrees(ownPosition, target))}
          </PanelText>
        </>
      ) : (
        <PanelText color={colors.textSecondaryOnDark}>Distance needs a GPS fix</PanelText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
