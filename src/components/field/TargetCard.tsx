/** The target's MGRS reference and the live distance to it, in one row where the map is short. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMgrs, type Position } from '../../core/geo';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors, radius, spacing, touchTarget } from '../../styles';
import { ActionButton, IconButton, Touchable } from '../common';
import { MapPanel } from './MapPanel';
import { PanelText } from './PanelText';
import { TargetDistance } from './TargetDistance';
import { useIsMapShort } from './useIsMapShort';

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
  const isSingleRow = useIsMapShort();
  // Without the button, a long press on the target still marks it.
  const hasShareButton = !(isSingleRow && isNarrow);
  const badge = (
    <View style={styles.badge}>
      <PanelText aria-label="Target" variant="captionStrong" color={colors.navy}>
        TGT
      </PanelText>
    </View>
  );
  const reference = (
    <PanelText
      variant="coordinates"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.reference}
    >
      {formatMgrs(target)}
    </PanelText>
  );

  return (
    <MapPanel
      testID="target-card"
      stripeColor={colors.target}
      style={isSingleRow ? styles.singleRowCard : styles.card}
    >
      {!isSingleRow && (
        <View style={styles.row}>
          {badge}
          {reference}
        </View>
      )}
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Shows the target on the map"
          style={styles.reading}
          onPress={onShow}
        >
          <View style={styles.row}>
            {isSingleRow && badge}
            <TargetDistance
              target={target}
              ownPosition={ownPosition}
              isSmall={isNarrow || isSingleRow}
            />
          </View>
          {isSingleRow && reference}
        </Touchable>
        {hasShareButton && (
          <IconButton
            icon="flag-outline"
            label="Mark for your force"
            variant="raised"
            onPress={onShare}
          />
        )}
        <ActionButton label="Clear" variant="raised" style={styles.button} onPress={onClear} />
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  singleRowCard: { padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reference: { flexShrink: 1 },
  reading: { flex: 1, minHeight: touchTarget.map, justifyContent: 'center' },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.target,
  },
  button: { minHeight: touchTarget.map },
});
