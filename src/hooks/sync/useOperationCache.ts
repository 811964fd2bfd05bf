/** Shows the cached operation until the first snapshot, and keeps the cache current afterwards. */

import { useEffect } from 'react';

import { writeOperationCache } from '../../services/storage/operationCache';
import { selectOwnPlayer, useLiveOperationStore } from '../../state/liveOperationStore';
import { restoreCachedOperation } from '../../state/restoreCachedOperation';

export function useOperationCache(operationId: string | null): void {
  useEffect(() => {
    if (operationId === null) return;
    void restoreCachedOperation();
    return useLiveOperationStore.subscribe((state, previousState) => {
      const { operation } = state;
      const ownPlayer = selectOwnPlayer(state);
      if (operation !== previousState.operation && operation !== null && ownPlayer !== null) {
        writeOperationCache({ operation, ownPlayer });
      }
    });
  }, [operationId]);
}
