/** The second step of creating an operation: its forces and units. */

import type { JSX } from 'react';

import { ActionButton, AppText, ScreenLayout } from '../components/common';
import { Fieldset } from '../components/form';
import { StructureEditor } from '../components/structure';
import type { StructureDraft } from '../core/operation';
import { colors } from '../styles';

export interface StructureEditorScreenProps {
  forces: StructureDraft;
  isSaving: boolean;
  onChangeForces: (forces: StructureDraft) => void;
  onSave: () => void;
  onBack: () => void;
}

export function StructureEditorScreen({
  forces,
  isSaving,
  onChangeForces,
  onSave,
  onBack,
}: StructureEditorScreenProps): JSX.Element {
  return (
    <ScreenLayout
      title="Forces and Units"
      subtitle="Step 2 of 3"
      footer={<ActionButton label="Save" isBusy={isSaving} onPress={onSave} />}
      onBack={onBack}
    >
      <AppText variant="caption" color={colors.textSecondary}>
        Tap a name to change it. Other forces can see a unit only with its password.
      </AppText>
      <Fieldset isDisabled={isSaving}>
        <StructureEditor forces={forces} onChange={onChangeForces} />
      </Fieldset>
    </ScreenLayout>
  );
}
