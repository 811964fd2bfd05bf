/** Predicts the server's response to a join, so that a refusal shows before a password is typed. */

export type JoinRefusal = 'ended' | 'removed' | 'forcesLocked' | 'inviteReplaced';

interface OperationAccess {
  status: 'active' | 'ended';
  isCommander: boolean;
  isRemoved: boolean;
  areForcesLocked: boolean;
  ownForceId: string | null;
  forces: readonly { id: string }[];
}

function isLockApplied({ areForcesLocked, isCommander }: OperationAccess): boolean {
  return areForcesLocked && !isCommander;
}

/** Returns the only force that the device can choose, or null if it can choose any. */
export function getRequiredForceId(
  operation: OperationAccess,
  invitedForceId?: string
): string | null {
  return invitedForceId ?? (isLockApplied(operation) ? operation.ownForceId : null);
}

export function getJoinRefusal(
  operation: OperationAccess,
  invitedForceId?: string
): JoinRefusal | null {
  const { status, isRemoved, ownForceId, forces } = operation;
  if (status === 'ended') return 'ended';
  if (isRemoved) return 'removed';
  if (invitedForceId && !forces.some(({ id }) => id === invitedForceId)) return 'inviteReplaced';
  const isReturning = invitedForceId ? invitedForceId === ownForceId : ownForceId !== null;
  return isLockApplied(operation) && !isReturning ? 'forcesLocked' : null;
}
