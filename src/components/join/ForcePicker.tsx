/** The operation's forces as radio cards: pairs of tiles where they fit, otherwise full-width rows. */

import sumBy from 'lodash/sumBy';
import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../core/text';
import type { Force } from '../../services/api/schema.generated';
import { colors, spacing } from '../../styles';
import { AppText, Card, Icon, Section, Touchable } from '../common';

/** The longest name that a tile holds on one line of a 320-point screen at `fontScale` 1. */
const MAX_TILE_NAME_LENGTH = 12;

export interface ForcePickerProps {
  forces: readonly Force[];
  selectedForceId: string;
  onSelect: (force: Force) => void;
}

export function ForcePicker({ forces, selectedForceId, onSelect }: ForcePickerProps): JSX.Element {
  const { fontScale } = useWindowDimensions();
  const isTile =
    forces.length % 2 === 0 &&
    forces.every(({ name }) => name.length * fontScale <= MAX_TILE_NAME_LENGTH);
  return (
    <Section label="Force">
      <View role="radiogroup" aria-label="Force" style={styles.options}>
        {forces.map((force) => (
          <ForceOption
            key={force.id}
            force={force}
            isTile={isTile}
            isSelected={force.id === selectedForceId}
            onPress={() => onSelect(force)}
          />
        ))}
      </View>
    </Section>
  );
}

interface ForceOptionProps {
  force: Force;
  isTile: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function ForceOption({ force, isTile, isSelected, onPress }: ForceOptionProps): JSX.Element {
  const activeCount = sumBy(force.units, 'activeCount');
  const summary = `${formatCount(force.units.length, 'unit')} · ${formatCount(activeCount, 'player')}`;
  const titleColor = isSelected ? colors.textOnDark : force.color;
  const detailColor = isSelected ? colors.textOnDark : colors.textSecondary;
  return (
    <Touchable
      role="radio"
      aria-label={force.name}
      accessibilityHint={summary}
      aria-checked={isSelected}
      style={isTile ? styles.halfWidth : styles.fullWidth}
      onPress={onPress}
    >
      <Card
        stripeColor={force.color}
        style={[styles.card, !isTile && styles.row, isSelected && { backgroundColor: force.color }]}
      >
        <Icon name="shield-half" size={26} color={titleColor} />
        <View style={!isTile && styles.rowTexts}>
          <AppText variant="cardTitle" color={titleColor}>
            {force.name}
          </AppText>
          <AppText variant="caption" color={detailColor}>
            {summary}
          </AppText>
        </View>
        <View style={isTile && styles.tileCorner}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={detailColor}
          />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingRight: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  rowTexts: { flex: 1 },
  tileCorner: { position: 'absolute', top: spacing.md, right: spacing.md },
});
