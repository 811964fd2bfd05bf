/** The second step of creating an operation; Save creates it on the server. */

import type { JSX } from 'react';

import { useCreateOperation } from '../../hooks/useCreateOperation';
import { useRetryToast } from '../../hooks/useRetryToast';
import { StructureEditorScreen } from '../../screens/StructureEditorScreen';
import { getErrorMessage } from '../../services/api/errors';
import type { Operation } from '../../services/api/schema.generated';
import { playSuccessHaptic } from '../../services/haptics';
import { useOperationDraftStore } from '../../state/operationDraftStore';
import type { RouteProps } from '../types';

export function StructureEditorWrapper({ navigation }: RouteProps<'StructureEditor'>): JSX.Element {
  const forces = useOperationDraftStore((draft) => draft.forces);
  const setForces = useOperationDraftStore((draft) => draft.setForces);
  const { mutate: createOperation, isPending } = useCreateOperation();
  const { showFailure, hideFailure } = useRetryToast();

  function handleCreated(operation: Operation): void {
    playSuccessHaptic();
    // Both form steps are removed, so Back from the unit pick opens the Lobby.
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Lobby' },
        { name: 'Join', params: { operationId: operation.id, isNewOperation: true } },
      ],
    });
  }

  const handleSave = (): void => {
    hideFailure();
    createOperation(undefined, {
      onSuccess: handleCreated,
      onError: (error) => showFailure(getErrorMessage(error), handleSave),
    });
  };

  return (
    <StructureEditorScreen
      forces={forces}
      isSaving={isPending}
      onChangeForces={setForces}
      onSave={handleSave}
      onBack={navigation.goBack}
    />
  );
}
