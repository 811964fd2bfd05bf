/** Stores the first callsign; the navigator then replaces this route with the Lobby. */

import type { JSX } from 'react';

import { CallsignScreen } from '../../screens/CallsignScreen';
import { playSuccessHaptic } from '../../services/haptics';
import { useProfileStore } from '../../state/profileStore';

export function CallsignWrapper(): JSX.Element {
  const setCallsign = useProfileStore((profile) => profile.setCallsign);

  function handleSave(callsign: string): void {
    setCallsign(callsign);
    playSuccessHaptic();
  }

  return <CallsignScreen onSave={handleSave} />;
}
