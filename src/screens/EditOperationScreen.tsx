/** The commander changes a saved operation: its details and, in the Structure Editor, its forces. */

import type { JSX } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { ActionButton, AppText, ScreenLayout, Section } from '../components/common';
import { Fieldset, FormField, GameDayField } from '../components/form';
import { StructureEditor } from '../components/structure';
import {
  OPERATION_NAME_LENGTH,
  type EditedDetails,
  type EditedDetailsInput,
  type StructureDraft,
} from '../core/operation';
import { colors } from '../styles';

export interface EditOperationScreenProps {
  form: UseFormReturn<EditedDetailsInput, unknown, EditedDetails>;
  forces: StructureDraft;
  playerCountByUnitId: Record<string, number>;
  nowMs: number;
  isSaving: boolean;
  onChangeForces: (forces: StructureDraft) => void;
  onSave: () => void;
  onBack: () => void;
}

export function EditOperationScreen({
  form: { control, setFocus },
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
      subtitle="Sent to players on Save"
      footer={<ActionButton label="Save" isBusy={isSaving} onPress={onSave} />}
      onBack={onBack}
    >
      <Fieldset isDisabled={isSaving}>
        <FormField
          control={control}
          name="name"
          label="Operation name"
          counterLimit={OPERATION_NAME_LENGTH.max}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormField
          control={control}
          name="newPassword"
          label="New operation password"
          placeholder="Unchanged"
          hint="Players who have joined stay in, and invites keep working."
          isPassword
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
            onChange={onChangeForces}
          />
        </Section>
      </Fieldset>
    </ScreenLayout>
  );
}
