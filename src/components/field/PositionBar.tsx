/** The top panel: who the user is, their MGRS reference and its accuracy. */

import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatDistance, formatMgrs } from '../../core/geo';
import type { LinkStatus, LocationFix } from '../../core/location';
import { findAssignment } from '../../core/roster';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Operation, Player } from '../../services/api/schema.generated';
import { colors, spacing } from '../../styles';
import { AppText } from '../common';
import { LinkStatusLabel } from './LinkStatusLabel';
import { MapPanel } from './MapPanel';

export interface PositionBarProps {
  operation: Operation | null;
  player: Player | null;
  fix: LocationFix | null;
  isFixCurrent: boolean;
  linkStatus: LinkStatus;
}

export function PositionBar({
  operation,
  player,
  fix,
  isFixCurrent,
  linkStatus,
}: PositionBarProps): JSX.Element {
  const isNarrow = useIsNarrowScreen();
  const assignment = findAssignment(operation?.forces ?? [], player?.unitId);
  const role = player?.isMarshal ? 'Marshal · ' : '';
  const identity =
    player && assignment
      ? `${player.displayCallsign} · ${role}${assignment.label}`
      : 'Your position';
  return (
    <MapPanel testID="position-bar" style={styles.bar}>
      <View style={styles.row}>
        <AppText
          variant="label"
          color={colors.textSecondaryOnDark}
          numberOfLines={1}
          style={styles.mainText}
        >
          {identity}
        </AppText>
        <LinkStatusLabel status={linkStatus} />
      </View>
      {fix ? (
        <View style={styles.row}>
          <AppText
            variant="coordinates"
            color={isFixCurrent ? colors.textOnDark : colors.textSecondaryOnDark}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.mainText, styles.reading, { fontSize: isNarrow ? 18 : 22 }]}
          >
            {formatMgrs(fix)}
          </AppText>
          <AppText color={colors.textSecondaryOnDark}>
            {isFixCurrent ? `±${formatDistance(fix.accuracyM)}` : 'Last fix'}
          </AppText>
        </View>
      ) : (
        <View style={styles.row}>
          <AppText
            variant="heading"
            color={colors.textOnDark}
            style={[styles.mainText, styles.reading]}
          >
            Waiting for GPS…
          </AppText>
          <ActivityIndicator aria-hidden color={colors.textSecondaryOnDark} />
        </View>
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainText: { flex: 1 },
  reading: { lineHeight: 30 },
});
