/** The top panel: who the user is, their MGRS reference and its accuracy. */

import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatDistance, formatMgrs } from '../../core/geo';
import type { LinkStatus, LocationFix } from '../../core/location';
import { findAssignment } from '../../core/roster';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Operation, Player } from '../../services/api/schema.generated';
import { colors, spacing } from '../../styles';
import { LinkStatusLabel } from './LinkStatusLabel';
import { MapPanel } from './MapPanel';
import { PanelText } from './PanelText';
import { useIsMapShort } from './useIsMapShort';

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
  const isMapShort = useIsMapShort();
  // In landscape, the toolbar beside this bar is two rows high anyway.
  const hasIdentityRow = useIsLandscape() || !isMapShort;
  const assignment = findAssignment(operation?.forces ?? [], player?.unitId);
  const role = player?.isMarshal ? 'Marshal · ' : '';
  const identity =
    player && assignment
      ? `${player.displayCallsign} · ${role}${assignment.label}`
      : 'Your position';
  return (
    <MapPanel testID="position-bar" style={styles.bar}>
      {hasIdentityRow && (
        <View style={[styles.row, styles.identityRow]}>
          <PanelText
            variant="label"
            color={colors.textSecondaryOnDark}
            numberOfLines={1}
            style={styles.mainText}
          >
            {identity}
          </PanelText>
          <LinkStatusLabel status={linkStatus} />
        </View>
      )}
      {fix ? (
        <View style={styles.row}>
          <PanelText
            variant="coordinates"
            color={isFixCurrent ? colors.textOnDark : colors.textSecondaryOnDark}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.mainText, styles.reading, { fontSize: isNarrow ? 18 : 22 }]}
          >
            {formatMgrs(fix)}
          </PanelText>
          <PanelText variant={isNarrow ? 'caption' : 'body'} color={colors.textSecondaryOnDark}>
            {isFixCurrent ? `±${formatDistance(fix.accuracyM)}` : 'Last fix'}
          </PanelText>
        </View>
      ) : (
        <View style={styles.row}>
          <PanelText variant="heading" style={[styles.mainText, styles.reading]}>
            Waiting for GPS…
          </PanelText>
          <ActivityIndicator aria-hidden color={colors.textSecondaryOnDark} />
        </View>
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 6 },
  identityRow: { marginTop: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainText: { flex: 1 },
  reading: { lineHeight: 30 },
});
