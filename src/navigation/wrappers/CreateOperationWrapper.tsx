/** Owns the draft's lifetime: this route stays mounted under step 2, and clears it when it closes. */

import { useEffect, useState, type JSX } from 'react';
import { Keyboard } from 'react-native';

import { DiscardDialog } from '../../components/form';
import type { OperationDetails } from '../../core/operation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { CreateOperationScreen } from '../../screens/CreateOperationScreen';
import { useOperationDraftStore } from '../../state/operationDraftStore';
import { getServerNowMs } from '../../state/serverClockStore';
import type { RouteProps } from '../types';

export function CreateOperationWrapper({ navigation }: RouteProps<'CreateOperation'>): JSX.Element {
  const isStructureEdited = useOperationDraftStore((draft) => draft.isStructureEdited);
  const setDetails = useOperationDraftStore((draft) => draft.setDetails);
  const clearDraft = useOperationDraftStore((draft) => draft.clearDraft);
  const [nowMs] = useState(getServerNowMs);
  const [isFormDirty, setIsFormDirty] = useState(false);
  const discardGuard = useDiscardGuard(isFormDirty || isStructureEdited);

  useEffect(() => clearDraft, [clearDraft]);

  function handleNext(details: OperationDetails): void {
    Keyboard.dismiss();
    setDetails(details);
    navigation.navigate('StructureEditor');
  }

  return (
    <>
      <CreateOperationScreen
        nowMs={nowMs}
        onDirtyChange={setIsFormDirty}
        onNext={handleNext}
        onBack={navigation.goBack}
      />
      <DiscardDialog
        title="Discard this operation?"
        message="Its name, passwords, forces and units have not been saved."
        {...discardGuard}
      />
    </>
  );
}
