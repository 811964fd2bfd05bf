/** Publishes the current fix while the socket has joined an operation. */

import { useEffect } from 'react';

import { createPositionPublisher } from '../../services/location/positionPublisher';
import { openPositionSender } from '../../services/realtime/positionSender';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { watchCurrentFix } from '../../state/locationStore';
import { useServices } from '../../state/ServicesContext';

export function usePositionPublisher(isForeground: boolean): void {
  const { connection } = useServices();
  const isJoined = useLiveOperationStore((state) => state.connectionStatus === 'joined');
  const ownPlayerNumber = useLiveOperationStore((state) => state.ownPlayerNumber);
  const setEchoOverdue = useLiveOperationStore((state) => state.setEchoOverdue);

  useEffect(() => {
    if (!isForeground || !isJoined || ownPlayerNumber === null) return;
    const sender = openPositionSender(connection, ownPlayerNumber, setEchoOverdue);
    const publisher = createPositionPublisher(sender.sendPosition);
    const unsubscribe = watchCurrentFix(publisher.setFix);
    return () => {
      unsubscribe();
      publisher.setFix(null);
      sender.close();
    };
  }, [connection, isForeground, isJoined, ownPlayerNumber, setEchoOverdue]);
}
