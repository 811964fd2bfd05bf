/** The editable forces and units. It is controlled: every edit reports the whole new structure. */

import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addForce,
  addUnit,
  canAddForce,
  canAddUnit,
  canRemoveForce,
  DEFAULT_UNIT_NAME,
  MAX_FORCE_COUNT,
  MAX_UNITS_PER_FORCE,
  removeForce,
  removeUnit,
  updateForce,
  updateUnit,
  type StructureDraft,
  type UnitDraft,
} from '../../core/operation';
import { colors, radius, spacing } from '../../styles';
import { AppText, Card } from '../common';
import { AddRow } from './AddRow';
import { ForceHeader } from './ForceHeader';
import { UnitRow } from './UnitRow';

export interface StructureEditorProps {
  forces: StructureDraft;
  /** A unit with players cannot be deleted, nor can its force. */
  playerCountByUnitId?: Record<string, number>;
  onChange: (forces: StructureDraft) => void;
}

export function StructureEditor({
  forces,
  playerCountByUnitId = {},
  onChange,
}: StructureEditorProps): JSX.Element {
  const getPlayerCount = ({ id = '' }: UnitDraft): number => playerCountByUnitId[id] ?? 0;

  return (
    <View style={styles.editor}>
      {forces.map((force, forceIndex) => (
        <Card key={force.name} stripeColor={force.color} hasDividers>
          <ForceHeader
            force={force}
            otherForces={forces.filter((other) => other !== force)}
            canDelete={
              canRemoveForce(forces) && force.units.every((unit) => getPlayerCount(unit) === 0)
            }
            onChange={(details) => onChange(updateForce(forces, forceIndex, details))}
            onDelete={() => onChange(removeForce(forces, forceIndex))}
          />
          {force.units.map((unit, unitIndex) => (
            <UnitRow
              key={unit.name}
              unit={unit}
              otherUnits={force.units.filter((other) => other !== unit)}
              forceName={force.name}
              playerCount={getPlayerCount(unit)}
              onChange={(changes) => onChange(updateUnit(forces, forceIndex, unitIndex, changes))}
              onDelete={() => onChange(removeUnit(forces, forceIndex, unitIndex))}
            />
          ))}
          {force.units.length === 0 && (
            <AppText variant="caption" color={colors.textSecondary} style={styles.emptyMessage}>
              No units yet. Saving adds {DEFAULT_UNIT_NAME}.
            </AppText>
          )}
          <AddRow
            label="Add unit"
            aria-label={`Add unit to ${force.name}`}
            canAdd={canAddUnit(force)}
            limitMessage={`A force can have up to ${MAX_UNITS_PER_FORCE} units.`}
            onAdd={() => onChange(addUnit(forces, forceIndex))}
          />
        </Card>
      ))}
      <AddRow
        label="Add force"
        canAdd={canAddForce(forces)}
        limitMessage={`An operation can have up to ${MAX_FORCE_COUNT} forces.`}
        style={styles.addForce}
        onAdd={() => onChange(addForce(forces))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md },
  emptyMessage: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  addForce: {
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
  },
});
