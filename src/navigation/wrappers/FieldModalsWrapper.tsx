/** The Field Map's sheets and dialogs. At most one is open, since iOS presents one modal at a time. */

import type { JSX } from 'react';

import { LeaveDialog } from '../../components/field';
import type { MarkerSubject } from '../../components/map';
import { GridReferenceSheet } from '../../components/target';
import type { Position } from '../../core/geo';
import { useLeaveOperation } from '../../hooks/useLeaveOperation';
import { useLiveOperation } from '../../hooks/useLiveOperation';
import { useOwnFix } from '../../hooks/useOwnFix';
import { useOwnSos } from '../../hooks/useOwnSos';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { NewMarkerSheetWrapper } from './NewMarkerSheetWrapper';
import { PlayerSheetWrapper } from './PlayerSheetWrapper';
import { SharedMarkerSheetWrapper } from './SharedMarkerSheetWrapper';

export type FieldModal =
  | { name: 'leave' }
  | { name: 'gridReference' }
  | { name: 'newMarker'; position: Position }
  | MarkerSubject;

export interface FieldModalsWrapperProps {
  modal: FieldModal | null;
  onSetTarget: (position: Position) => void;
  onClose: () => void;
}

export function FieldModalsWrapper({
  modal,
  onSetTarget,
  onClose,
}: FieldModalsWrapperProps): JSX.Element {
  const operation = useLiveOperation();
  const players = useLiveOperationStore((state) => state.players);
  const ownFix = useOwnFix();
  const { ownSos } = useOwnSos();
  const leaveOperation = useLeaveOperation();

  return (
    <>
      <GridReferenceSheet
        isVisible={modal?.name === 'gridReference'}
        ownPosition={ownFix}
        onSubmit={onSetTarget}
        onClose={onClose}
      />
      {modal?.name === 'player' && operation && (
        <PlayerSheetWrapper
          operation={operation}
          player={players.get(modal.playerNumber)}
          onSetTarget={onSetTarget}
          onClose={onClose}
        />
      )}
      {modal?.name === 'newMarker' && operation && (
        <NewMarkerSheetWrapper operation={operation} position={modal.position} onClose={onClose} />
      )}
      {modal?.name === 'sharedMarker' && operation && (
        <SharedMarkerSheetWrapper
          operationId={operation.id}
          markerId={modal.markerId}
          onSetTarget={onSetTarget}
          onClose={onClose}
        />
      )}
      <LeaveDialog
        isVisible={modal?.name === 'leave'}
        operationName={operation?.name}
        sosStatus={ownSos?.status}
        onConfirm={leaveOperation}
        onCancel={onClose}
      />
    </>
  );
}
