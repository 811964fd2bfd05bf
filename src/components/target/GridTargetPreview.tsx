/** Shows how a typed reference was read, so that a misheard digit is noticed before it is set. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  calculateDistanceMeters,
  formatDistance,
  formatMgrs,
  type GridTarget,
  type Position,
} from '../../core/geo';
import { colors, radius, spacing } from '../../styles';
import { AppText } from '../common';

export interface GridTargetPreviewProps {
  target: GridTarget;
  ownPosition: Position | null;
}

export function GridTargetPreview({ target, ownPosition }: GridTargetPreviewProps): JSX.Element {
  const { position, precisionMeters, assumedPrefix } = target;
  const notes = [
    assumedPrefix !== '' && `${assumedPrefix} assumed`,
    precisionMeters > 1 && `Center of a ${precisionMeters} m square`,
  ].filter(Boolean);
  return (
    <View testID="grid-target-preview" accessible style={styles.preview}>
      <View style={styles.row}>
        <AppText variant="coordinates">{formatMgrs(position)}</AppText>
        {ownPosition && (
          <AppText variant="cardTitle" color={colors.primary}>
            {formatDistance(calculateDistanceMeters(ownPosition, position))}
          </AppText>
        )}
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" color={colors.textSecondary}>
          {notes.join(' · ')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
