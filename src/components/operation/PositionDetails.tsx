/** A position's MGRS reference, with the distance and bearing to it. */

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
import { colors, radius, spacing } from '../../styles';
import { AppText } from '../common';

export interface PositionDetailsProps {
  label: string;
  position: Position;
  ownPosition: Position | null;
  accuracy?: string;
}

export function PositionDetails({
  label,
  position,
  ownPosition,
  accuracy,
}: PositionDetailsProps): JSX.Element {
  const measurements = [
    {
      name: 'Distance',
      value: ownPosition && formatDistance(calculateDistanceMeters(ownPosition, position)),
    },
    {
      name: 'True bearing',
      value: ownPosition && formatBearing(calculateBearingDegrees(ownPosition, position)),
    },
    { name: 'Accuracy', value: accuracy },
  ].filter(({ value }) => value);

  return (
    <View style={styles.panel}>
      <View style={styles.referenceRow}>
        <AppText variant="caption" color={colors.textSecondary}>
          {label}
        </AppText>
        <AppText selectable variant="coordinates" style={styles.reference}>
          {formatMgrs(position)}
        </AppText>
      </View>
      {measurements.map(({ name, value }) => (
        <View key={name} accessible style={styles.measurement}>
          <AppText variant="caption" color={colors.textSecondary}>
            {name}
          </AppText>
          <AppText variant="cardTitle">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  referenceRow: { width: '100%' },
  reference: { fontSize: 20, lineHeight: 28 },
  measurement: { flexGrow: 1 },
});
