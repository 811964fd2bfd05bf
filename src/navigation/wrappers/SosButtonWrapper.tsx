/** The SOS button and its explanation. While the own SOS is open, its banner replaces the button. */

import { useState, type JSX } from 'react';

import { SosButton, SosSheet } from '../../components/alerts';
import { useOwnSos } from '../../hooks/useOwnSos';
import { playWarningHaptic } from '../../services/haptics';

export interface SosButtonWrapperProps {
  isWide?: boolean;
}

export function SosButtonWrapper({ isWide }: SosButtonWrapperProps): JSX.Element {
  const { ownSos, raiseSos } = useOwnSos();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canRaise = ownSos === null || ownSos.status === 'cancelling';

  function handleRaise(): void {
    playWarningHaptic();
    setIsSheetOpen(false);
    raiseSos();
  }

  return (
    <>
      {canRaise && (
        <SosButton isWide={isWide} onRaise={handleRaise} onTap={() => setIsSheetOpen(true)} />
      )}
      <SosSheet
        isVisible={isSheetOpen}
        onRaise={handleRaise}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
