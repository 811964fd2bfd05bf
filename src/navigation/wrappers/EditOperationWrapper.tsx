/** Holds the edits of the joined operation until Save sends them together. */

import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type JSX } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DiscardDialog } from '../../components/form';
import {
  completeStructure,
  createStructureDraft,
  editedDetailsSchema,
  type StructureDraft,
} from '../../core/operation';
import { useAbortController } from '../../hooks/useAbortController';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEditOperation } from '../../hooks/useEditOperation';
import { useLiveOperation } from '../../hooks/useLiveOperation';
import { useOperation } from '../../hooks/useOperation';
import { useRetryToast } from '../../hooks/useRetryToast';
import { EditOperationScreen } from '../../screens/EditOperationScreen';
import { getErrorMessage } from '../../services/api/errors';
import type { Operation } from '../../services/api/schema.generated';
import { playSuccessHaptic } from '../../services/haptics';
import { showInfoToast } from '../../services/toasts';
import { getServerNowMs } from '../../state/serverClockStore';
import type { RouteProps } from '../types';

type WrapperProps = RouteProps<'EditOperation'>;

export function EditOperationWrapper(props: WrapperProps): JSX.Element | null {
  const operation = useLiveOperation();
  return operation && <LoadedEditor operation={operation} {...props} />;
}

function LoadedEditor({
  operation,
  navigation,
}: WrapperProps & { operation: Operation }): JSX.Element {
  const form = useForm({
    resolver: zodResolver(editedDetailsSchema),
    defaultValues: {
      name: operation.name,
      newPassword: '',
      gameDay: operation.gameDay?.date ?? null,
    },
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control: form.control });
  const [nowMs] = useState(getServerNowMs);
  const [editedForces, setEditedForces] = useState<StructureDraft | null>(null);
  // Socket events keep only `activeCount` current, and stale players also prevent a deletion.
  const { data: countedOperation = operation } = useOperation(operation.id);
  const { mutate: editOperation, isPending } = useEditOperation(operation.id);
  const { createSignal } = useAbortController();
  const { showFailure, hideFailure } = useRetryToast();
  const discardGuard = useDiscardGuard(isDirty || editedForces !== null);

  const forces = editedForces ?? createStructureDraft(operation.forces);
  const countedUnits = countedOperation.forces.flatMap((force) => force.units);

  function handleChangeForces(newForces: StructureDraft): void {
    hideFailure();
    setEditedForces(newForces);
  }

  function handleSaved(): void {
    playSuccessHaptic();
    showInfoToast('Changes sent to all players');
    navigation.popTo('OperationInfo');
  }

  const saveEdits = (draftForces: StructureDraft): void => {
    void form.handleSubmit((details) => {
      Keyboard.dismiss();
      // The draft keeps the generated ids, so that another attempt creates no duplicates.
      const completeForces = completeStructure(draftForces, randomUUID);
      handleChangeForces(completeForces);
      editOperation(
        { details, forces: completeForces, signal: createSignal() },
        {
          onSuccess: handleSaved,
          onError: (error) => showFailure(getErrorMessage(error), () => saveEdits(completeForces)),
        }
      );
    })();
  };

  return (
    <>
      <EditOperationScreen
        form={form}
        forces={forces}
        playerCountByUnitId={Object.fromEntries(
          countedUnits.map((unit) => [unit.id, unit.playerCount])
        )}
        nowMs={nowMs}
        isSaving={isPending}
        onChangeForces={handleChangeForces}
        onSave={() => saveEdits(forces)}
        onBack={navigation.goBack}
      />
      <DiscardDialog
        title="Discard your changes?"
        message="The operation will stay as it is."
        isSaving={isPending}
        {...discardGuard}
      />
    </>
  );
}
