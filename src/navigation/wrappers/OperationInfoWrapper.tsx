/** Connects Operation Info to the live operation and to End Operation. */

import type { JSX } from 'react';

import { useEndOperation } from '../../hooks/useEndOperation';
import { useLinkStatus } from '../../hooks/useLinkStatus';
import { useLiveOperation } from '../../hooks/useLiveOperation';
import { useRetryToast } from '../../hooks/useRetryToast';
import { OperationInfoScreen } from '../../screens/OperationInfoScreen';
import { getErrorMessage } from '../../services/api/errors';
import type { RouteProps } from '../types';

export function OperationInfoWrapper({
  navigation,
}: RouteProps<'OperationInfo'>): JSX.Element | null {
  const operation = useLiveOperation();
  const linkStatus = useLinkStatus();
  const { mutate: endOperation, isPending } = useEndOperation();
  const { showFailure } = useRetryToast();

  if (!operation) return null;

  const handleEnd = (): void =>
    endOperation(operation.id, {
      onError: (error) => showFailure(getErrorMessage(error), handleEnd),
    });

  return (
    <OperationInfoScreen
      operation={operation}
      isOffline={linkStatus === 'offline'}
      isEnding={isPending}
      onEnd={handleEnd}
      onBack={navigation.goBack}
    />
  );
}
