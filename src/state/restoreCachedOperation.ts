import { readOperationCache } from '../services/storage/operationCache';
import { useLiveOperationStore } from './liveOperationStore';
import { isJoinedOperation } from './sessionStore';

function isOperationLoaded(): boolean {
  return useLiveOperationStore.getState().operation !== null;
}

/** Loads the joined operation and the own player from the cache, unless they are in memory. */
export async function restoreCachedOperation(): Promise<void> {
  if (isOperationLoaded()) return;
  const cache = await readOperationCache();
  // During the read, the player may have left or a snapshot may have arrived.
  if (cache !== null && isJoinedOperation(cache.operation.id) && !isOperationLoaded()) {
    useLiveOperationStore.getState().applyCache(cache);
  }
}
