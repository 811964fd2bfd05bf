/** Stores a changed callsign, and asks before Back discards an unsaved one. */

import { useState, type JSX } from 'react';

import { DiscardDialog } from '../../components/form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOwnPlayer } from '../../hooks/useLiveOperation';
import { EditCallsignScreen } from '../../screens/EditCallsignScreen';
import { playSuccessHaptic } from '../../services/haptics';
import { useProfileStore } from '../../state/profileStore';
import type { RouteProps } from '../types';

export function EditCallsignWrapper({ navigation }: RouteProps<'EditCallsign'>): JSX.Element {
  const callsign = useProfileStore((profile) => profile.callsign ?? '');
  const setCallsign = useProfileStore((profile) => profile.setCallsign);
  const ownPlayer = useOwnPlayer();
  const [isDirty, setIsDirty] = useState(false);
  const discardGuard = useDiscardGuard(isDirty);

  function handleSave(newCallsign: string): void {
    setCallsign(newCallsign);
    playSuccessHaptic();
    navigation.popTo('Settings');
  }

  return (
    <>
      <EditCallsignScreen
        callsign={callsign}
        displayCallsign={ownPlayer?.displayCallsign}
        onDirtyChange={setIsDirty}
        onSave={handleSave}
        onBack={navigation.goBack}
      />
      <DiscardDialog
        title="Discard the new callsign?"
        message={`Your callsign stays ${callsign}.`}
        {...discardGuard}
      />
    </>
  );
}
