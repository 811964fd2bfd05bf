/** The commander changes a saved operation: its details and, in the Structure Editor, its forces. */

import type { JSX } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ActionButton, AppText, ScreenLayout, Section } from '../components/common';
import { FormField, GameDayField } from '../components/form';
import { StructureEditor } from '../components/structure';
import {
  OPERATION_NAME_LENGTH,
  type EditedDetails,
  type EditedDetailsInput,
  type StructureDraft,
} from '../core/operation';
import { colors } from '../styles';

export interface EditOperationScreenProps {
  control: Control<EditedDetailsInput, unknown, EditedDetails>;
  forces: StructureDraft;
  playerCountByUnitId: Record<string, number>;
  nowMs: number;
  isSaving: boolean;
  onChangeForces: (forces: StructureDraft) => void;
  onSave: () => void;
  onBack: () => void;
}

export function EditOperationScreen({
  control,
  forces,
  playerCountByUnitId,
  nowMs,
  isSaving,
  onChangeForces,
  onSave,
  onBack,
}: EditOperationScreenProps): JSX.Element {
  const { value: gameDay, onChange: setGameDay } = useController({
    control,
    name: 'gameDay',
  }).field;
  return (
    <ScreenLayout
      title="Edit Operation"
      subtitle="Players get your changes on Save"
      footer={<ActionButton label="Save" isBusy={isSaving} onPress={onSave} />}
      onBack={onBack}
    >
      <FormField
        control={control}
        name="name"
        label="Operation name"
        counterLimit={OPERATION_NAME_LENGTH.max}
        editable={!isSaving}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormField
        control={control}
        name="newPassword"
        label="New operation password"
        placeholder="Unchanged"
        hint="Players who have joined stay in, and invites keep working."
        isPassword
        editable={!isSaving}
        returnKeyType="done"
      />
      <GameDayField value={gameDay} nowMs={nowMs} onChange={setGameDay} />
      <Section label="Forces and units">
        <AppText variant="caption" color={colors.textSecondary}>
          Tap a name to change it. To delete a unit, move its players out first.
        </AppText>
        <StructureEditor
          forces={forces}
          playerCountByUnitId={playerCountByUnitId}
          isDisabled={isSaving}
          onChange={onChangeForces}
        />
      </Section>
    </ScreenLayout>
  );
}
