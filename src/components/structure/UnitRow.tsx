/** One unit in the editor. Its name and its password status open the same sheet. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnitDraft } from '../../core/operation';
import { colors, spacing, touchTarget } from '../../styles';
import { AppText, Badge, Icon, Touchable } from '../common';
import { DeleteButton } from './DeleteButton';
import { UnitSheet, type UnitFieldName } from './UnitSheet';

export interface UnitRowProps {
  unit: UnitDraft;
  otherUnits: readonly UnitDraft[];
  forceName: string;
  onChange: (unit: UnitDraft) => void;
  onDelete: () => void;
}

export function UnitRow({
  unit,
  otherUnits,
  forceName,
  onChange,
  onDelete,
}: UnitRowProps): JSX.Element {
  const [editedField, setEditedField] = useState<UnitFieldName | null>(null);
  const qualifiedName = `${unit.name} in ${forceName}`;
  const hasPassword = unit.password !== null;

  function handleSubmit(changes: UnitDraft): void {
    setEditedField(null);
    onChange(changes);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Rename ${qualifiedName}`}
        style={[styles.control, styles.nameControl]}
        onPress={() => setEditedField('name')}
      >
        <AppText style={styles.name}>{unit.name}</AppText>
        <Icon name="pencil" size={13} color={colors.textPlaceholder} />
      </Touchable>
      <Touchable
        aria-label={`${hasPassword ? 'Password set' : 'Add password'} for ${qualifiedName}`}
        style={styles.control}
        onPress={() => setEditedField('password')}
      >
        {hasPassword ? (
          <Badge icon="key" label="Password set" />
        ) : (
          <>
            <Icon name="key-outline" size={14} color={colors.textSecondary} />
            <AppText variant="captionStrong" color={colors.textSecondary}>
              Add password
            </AppText>
          </>
        )}
      </Touchable>
      <DeleteButton
        icon="close"
        itemName={qualifiedName}
        warning={hasPassword ? 'Its password will be deleted too.' : undefined}
        onDelete={onDelete}
      />
      {editedField && (
        <UnitSheet
          unit={unit}
          otherUnits={otherUnits}
          focusedField={editedField}
          onSubmit={handleSubmit}
          onCancel={() => setEditedField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  control: { minHeight: touchTarget.standard, flexDirection: 'row', alignItems: 'center', gap: 6 },
  nameControl: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.sm, paddingVertical: 14 },
  name: { flexShrink: 1 },
});
