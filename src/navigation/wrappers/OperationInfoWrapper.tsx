/** Connects Operation Info to the live operation and to End Operation. */

import { useState, type JSX } from 'react';

import type { Position } from '../../core/geo';
import { useEndOperation } from '../../hooks/useEndOperation';
import { useLinkStatus } from '../../hooks/useLinkStatus';
import { useLiveOperation, useOwnPlayer } from '../../hooks/useLiveOperation';
import { useOwnFix } from '../../hooks/useOwnFix';
import { useRetryToast } from '../../hooks/useRetryToast';
import { useServerNow } from '../../hooks/useServerNow';
import { OperationInfoScreen } from '../../screens/OperationInfoScreen';
import { getErrorMessage } from '../../services/api/errors';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { useSessionStore } from '../../state/sessionStore';
import type { RouteProps } from '../types';
import { PlayerSheetWrapper } from './PlayerSheetWrapper';

export function OperationInfoWrapper({
  navigation,
}: RouteProps<'OperationInfo'>): JSX.Element | null {
  const operation = useLiveOperation();
  const players = useLiveOperationStore((state) => state.players);
  const ownPlayer = useOwnPlayer();
  const ownFix = useOwnFix();
  const nowMs = useServerNow();
  const setTarget = useSessionStore((state) => state.setTarget);
  const linkStatus = useLinkStatus();
  const { mutate: endOperation, isPending } = useEndOperation();
  const { showFailure } = useRetryToast();
  const [selectedPlayerNumber, setSelectedPlayerNumber] = useState<number | null>(null);

  if (!operation || !ownPlayer) return null;

  const handleEnd = (): void =>
    endOperation(operation.id, {
      onError: (error) => showFailure(getErrorMessage(error), handleEnd),
    });

  const handleSetTarget = (target: Position): void => {
    setSelectedPlayerNumber(null);
    setTarget(target);
    navigation.goBack();
  };

  return (
    <>
      <OperationInfoScreen
        operation={operation}
        players={[...players.values()]}
        ownPlayer={ownPlayer}
        ownPosition={ownFix}
        nowMs={nowMs}
        isOffline={linkStatus === 'offline'}
        isEnding={isPending}
        onSelectPlayer={setSelectedPlayerNumber}
        onEnd={handleEnd}
        onBack={navigation.goBack}
      />
      {selectedPlayerNumber !== null && (
        <PlayerSheetWrapper
          playerNumber={selectedPlayerNumber}
          onSetTarget={handleSetTarget}
          onClose={() => setSelectedPlayerNumber(null)}
        />
      )}
    </>
  );
}
