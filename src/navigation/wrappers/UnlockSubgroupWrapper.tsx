/** Connects Unlock Subgroup to the live operation and to the unlock request. */

import type { JSX } from 'react';

import { useLiveOperation, useOwnPlayer } from '../../hooks/useLiveOperation';
import { useRetryToast } from '../../hooks/useRetryToast';
import { useUnlockUnit } from '../../hooks/useUnlockUnit';
import { UnlockSubgroupScreen } from '../../screens/UnlockSubgroupScreen';
import { getErrorMessage } from '../../services/api/errors';
import { useSessionStore } from '../../state/sessionStore';
import type { RouteProps } from '../types';

export function UnlockSubgroupWrapper({
  navigation,
}: RouteProps<'UnlockSubgroup'>): JSX.Element | null {
  const operation = useLiveOperation();
  const ownPlayer = useOwnPlayer();
  const session = useSessionStore((state) => state.session);
  const { mutateAsync: unlockUnit } = useUnlockUnit();
  const { showFailure, hideFailure } = useRetryToast();

  if (!operation || !ownPlayer || !session) return null;
  return (
    <UnlockSubgroupScreen
      operation={operation}
      ownForceId={ownPlayer.forceId}
      isMarshal={ownPlayer.isMarshal}
      unlockedUnitIds={session.unlockedUnitIds}
      onUnlock={(unit, password) => {
        hideFailure();
        return unlockUnit({ operationId: operation.id, unit, password });
      }}
      onFailure={(error, retry) => showFailure(getErrorMessage(error), retry)}
      onBack={navigation.goBack}
    />
  );
}
