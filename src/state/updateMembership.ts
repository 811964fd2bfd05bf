import { describeMembershipChanges } from '../core/roster';
import type { OperationSnapshot } from '../services/api/schema.generated';
import { showNoticeToast } from '../services/toasts';
import { useSessionStore } from './sessionStore';

/** Copies the own unit, role and unlocks from `snapshot` to the session, and announces changes. */
export function updateMembership(snapshot: OperationSnapshot): void {
  const { operation, players, ownPlayerNumber, unlockedUnitIds } = snapshot;
  const { session, updateSession } = useSessionStore.getState();
  const ownPlayer = players.find((player) => player.playerNumber === ownPlayerNumber);
  if (session === null || ownPlayer === undefined) {
    return;
  }

  const membership = { unitId: ownPlayer.unitId, isMarshal: ownPlayer.isMarshal, unlockedUnitIds };
  const sentences = describeMembershipChanges(session, membership, operation.forces);
  updateSession(membership);
  if (sentences.length > 0) {
    showNoticeToast(sentences.join(' '));
  }
}
