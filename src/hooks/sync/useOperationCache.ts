/** Shows the cached operation until the first snapshot, and keeps the cache current afterwards. */

import { useEffect } from 'react';

import { indexPlayers } from '../../core/players';
import { readOperationCache, writeOperationCache } from '../../services/storage/operationCache';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { isJoinedOperation } from '../../state/sessionStore';

async function restoreOperation(): Promise<void> {
  const cache = await readOperationCache();
  if (cache === null) return;
  const { operation, ownPlayer } = cache;
  // During the read, the player may have left or a snapshot may have arrived.
  if (isJoinedOperation(operation.id) && useLiveOperationStore.getState().operation === null) {
    useLiveOperationStore.setState({
      operation,
      ownPlayerNumber: ownPlayer.playerNumber,
      players: indexPlayers([ownPlayer]),
    });
  }
}

export function useOperationCache(operationId: string | null): void {
  useEffect(() => {
    if (operationId === null) return;
    void restoreOperation();
    return useLiveOperationStore.subscribe(({ operation, ownPlayerNumber, players }, previous) => {
      if (operation === previous.operation || operation === null || ownPlayerNumber === null)
        return;
      const ownPlayer = players.get(ownPlayerNumber);
      if (ownPlayer) writeOperationCache({ operation, ownPlayer });
    });
  }, [operationId]);
}
