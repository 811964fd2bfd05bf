/** Sends the hit status, and applies it without waiting for the socket. */

import type { JSX } from 'react';

import { HitButton } from '../../components/field';
import { useCommand } from '../../hooks/useCommand';
import { useOwnPlayer } from '../../hooks/useLiveOperation';
import { updateHitStatus } from '../../services/api/hitStatus';
import { isJoinedOperation } from '../../state/sessionStore';
import { useLiveOperationStore } from '../../state/liveOperationStore';

export interface HitButtonWrapperProps {
  operationId: string;
}

export function HitButtonWrapper({ operationId }: HitButtonWrapperProps): JSX.Element {
  const isHit = useOwnPlayer()?.isHit ?? false;
  const setOwnHit = useLiveOperationStore((state) => state.setOwnHit);
  const command = useCommand<boolean>(
    (apiClient, newIsHit) => updateHitStatus(apiClient, operationId, { isHit: newIsHit }),
    (newIsHit) => {
      if (isJoinedOperation(operationId)) setOwnHit(newIsHit);
    }
  );
  return <HitButton isHit={isHit} command={command} />;
}
