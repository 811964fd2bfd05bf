/** Looks an invite up. Outside an operation a valid one goes straight on to Join. */

import { useEffect, type JSX } from 'react';

import { getJoinRefusal } from '../../core/operation';
import { useInviteDetails } from '../../hooks/useInvites';
import { useLeaveOperation } from '../../hooks/useLeaveOperation';
import { useLiveOperation } from '../../hooks/useLiveOperation';
import { useOwnSos } from '../../hooks/useOwnSos';
import { AcceptInviteScreen, type InviteStatus } from '../../screens/AcceptInviteScreen';
import { getErrorMessage } from '../../services/api/errors';
import { getErrorRefusal } from '../../services/api/joinRefusal';
import type { InviteDetails } from '../../services/api/schema.generated';
import { usePendingInviteStore } from '../../state/pendingInviteStore';
import { useSessionStore } from '../../state/sessionStore';
import type { RouteProps } from '../types';

function getErrorStatus(error: Error): InviteStatus {
  const refusal = getErrorRefusal(error);
  return refusal
    ? { kind: 'refused', refusal }
    : { kind: 'loadFailed', message: getErrorMessage(error) };
}

/** Finds a refusal in advance, so that nobody leaves a game for one that will not admit them. */
function getMemberStatus(
  { operation, forceId }: InviteDetails,
  currentOperationId: string
): InviteStatus {
  const forceName = operation.forces.find((force) => force.id === forceId)!.name;
  const names = { operationName: operation.name, forceName };
  if (operation.id === currentOperationId && operation.ownForceId === forceId) {
    return { kind: 'alreadyJoined', ...names };
  }
  const refusal = getJoinRefusal(operation, forceId);
  return refusal ? { kind: 'refused', refusal } : { kind: 'mustLeave', ...names };
}

export function AcceptInviteWrapper({
  navigation,
  route,
}: RouteProps<'AcceptInvite'>): JSX.Element {
  const { token } = route.params;
  const { data: details, error, refetch } = useInviteDetails(token);
  const currentOperationId = useSessionStore((state) => state.session?.operationId);
  const currentOperation = useLiveOperation();
  const { ownSos } = useOwnSos();
  const leaveOperation = useLeaveOperation();
  const setPendingToken = usePendingInviteStore((state) => state.setToken);

  useEffect(() => {
    if (details === undefined || currentOperationId !== undefined) return;
    const { operation, forceId } = details;
    navigation.replace('Join', { operationId: operation.id, invite: { token, forceId } });
  }, [details, currentOperationId, navigation, token]);

  function getStatus(): InviteStatus {
    if (error) return getErrorStatus(error);
    return details && currentOperationId
      ? getMemberStatus(details, currentOperationId)
      : { kind: 'loading' };
  }

  /** Leaving closes this route, so the Lobby opens the invite again. */
  function handleLeave(): void {
    leaveOperation();
    setPendingToken(token);
  }

  return (
    <AcceptInviteScreen
      status={getStatus()}
      currentOperationName={currentOperation?.name}
      sosStatus={ownSos?.status}
      onRetry={() => void refetch()}
      onLeave={handleLeave}
      onBack={navigation.goBack}
    />
  );
}
