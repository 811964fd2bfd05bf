/** Connects Operation Info to the live operation, the roster and the commander's requests. */

import { useState, type JSX } from 'react';

import type { Position } from '../../core/geo';
import { useSosAlerts } from '../../hooks/useAlerts';
import { useLinkStatus } from '../../hooks/useLinkStatus';
import { useLiveOperation, useOwnPlayer } from '../../hooks/useLiveOperation';
import { useOperationCommands } from '../../hooks/useOperationCommands';
import { useOwnFix } from '../../hooks/useOwnFix';
import { useOwnSos } from '../../hooks/useOwnSos';
import { useRoster } from '../../hooks/useRoster';
import { useServerNow } from '../../hooks/useServerNow';
import { OperationInfoScreen } from '../../screens/OperationInfoScreen';
import type { Operation, Player } from '../../services/api/schema.generated';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { useSessionStore } from '../../state/sessionStore';
import type { RouteProps } from '../types';
import { AnnouncementSheetWrapper } from './AnnouncementSheetWrapper';
import { PlayerSheetWrapper } from './PlayerSheetWrapper';

export function OperationInfoWrapper(routeProps: RouteProps<'OperationInfo'>): JSX.Element | null {
  const operation = useLiveOperation();
  const ownPlayer = useOwnPlayer();
  return (
    operation &&
    ownPlayer && <LoadedOperationInfo operation={operation} ownPlayer={ownPlayer} {...routeProps} />
  );
}

interface LoadedOperationInfoProps extends RouteProps<'OperationInfo'> {
  operation: Operation;
  ownPlayer: Player;
}

function LoadedOperationInfo({
  operation,
  ownPlayer,
  navigation,
}: LoadedOperationInfoProps): JSX.Element {
  const roster = useRoster(operation);
  const commands = useOperationCommands(operation.id);
  const marshals = useLiveOperationStore((state) => state.marshals);
  const ownFix = useOwnFix();
  const nowMs = useServerNow();
  const linkStatus = useLinkStatus();
  const sosAlerts = useSosAlerts();
  const { ownSos } = useOwnSos();
  const setTarget = useSessionStore((state) => state.setTarget);
  const [selectedPlayerNumber, setSelectedPlayerNumber] = useState<number | null>(null);
  const [isAnnouncing, setIsAnnouncing] = useState(false);
  const closeSheet = (): void => setSelectedPlayerNumber(null);

  const handleSetTarget = (target: Position): void => {
    closeSheet();
    setTarget(target);
    navigation.goBack();
  };

  return (
    <>
      <OperationInfoScreen
        operation={operation}
        roster={roster}
        marshalCallsigns={marshals.map((marshal) => marshal.displayCallsign)}
        ownPlayer={ownPlayer}
        ownPosition={ownFix}
        nowMs={nowMs}
        hasOpenSos={sosAlerts.length > 0 || ownSos !== null}
        isOffline={linkStatus === 'offline'}
        onSelectPlayer={setSelectedPlayerNumber}
        onAnnounce={() => setIsAnnouncing(true)}
        onOpenInvite={() => navigation.navigate('Invite')}
        onOpenEditor={() => navigation.navigate('EditOperation')}
        onBack={navigation.goBack}
        {...commands}
      />
      <AnnouncementSheetWrapper
        operationId={operation.id}
        isVisible={isAnnouncing}
        onClose={() => setIsAnnouncing(false)}
      />
      {selectedPlayerNumber !== null && (
        <PlayerSheetWrapper
          operation={operation}
          player={roster.players.find(({ playerNumber }) => playerNumber === selectedPlayerNumber)}
          onSetTarget={handleSetTarget}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
