/** Every unit of the operation as a radio button, grouped by force. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Force } from '../../services/api/schema.generated';
import { colors, radius, spacing, touchTarget } from '../../styles';
import { AppText, Icon, Section, Touchable } from '../common';

export interface UnitChooserProps {
  forces: readonly Force[];
  selectedUnitId: string;
  isDisabled: boolean;
  onSelect: (unitId: string) => void;
}

export function UnitChooser({
  forces,
  selectedUnitId,
  isDisabled,
  onSelect,
}: UnitChooserProps): JSX.Element[] {
  return forces.map((force) => (
    <Section key={force.id} label={force.name}>
      <View style={styles.units}>
        {force.units.map((unit) => {
          const isSelected = unit.id === selectedUnitId;
          const textColor = isSelected ? colors.textOnDark : force.color;
          return (
            <Touchable
              key={unit.id}
              role="radio"
              aria-label={`${force.name} / ${unit.name}`}
              aria-checked={isSelected}
              disabled={isDisabled}
              style={[
                styles.unit,
                { borderColor: force.color },
                isSelected && { backgroundColor: force.color },
              ]}
              onPress={() => onSelect(unit.id)}
            >
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={20}
                color={textColor}
              />
              <AppText variant="bodyStrong" color={textColor} style={styles.name}>
                {unit.name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  ));
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  unit: {
    minHeight: touchTarget.standard,
    minWidth: '45%',
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  name: { flexShrink: 1 },
});
