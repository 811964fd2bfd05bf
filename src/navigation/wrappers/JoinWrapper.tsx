/** Loads the operation and maps each refusal to a field error, a countdown, a state or a toast. */

import type { JSX } from 'react';

import type { JoinFormValues } from '../../components/join';
import { useJoinOperation } from '../../hooks/useJoinOperation';
import { useOperation } from '../../hooks/useOperation';
import { usePasswordRejection } from '../../hooks/usePasswordRejection';
import { useRetryToast } from '../../hooks/useRetryToast';
import { JoinScreen } from '../../screens/JoinScreen';
import { getApiError, getErrorMessage } from '../../services/api/errors';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import type { RouteProps } from '../types';

function isOperationEndedError(error: unknown): boolean {
  const code = getApiError(error)?.code;
  return code === 'operation_ended' || code === 'not_found';
}

export function JoinWrapper({ navigation, route }: RouteProps<'Join'>): JSX.Element {
  const { operationId, isNewOperation = false } = route.params;
  const { data: operation, error: loadError, refetch } = useOperation(operationId);
  const { mutate: joinOperation, error: joinError, isPending, isSuccess } = useJoinOperation();
  const { passwordError, lockoutSeconds, recordRejection, clearRejection } = usePasswordRejection();
  const { showFailure, hideFailure } = useRetryToast();

  function handleJoin(values: JoinFormValues): void {
    if (!operation) return;
    hideFailure();
    clearRejection();
    joinOperation(
      { operation, ...values },
      {
        onSuccess: playSuccessHaptic,
        onError: (error) => {
          if (recordRejection(error) || isOperationEndedError(error)) {
            playErrorHaptic();
          } else {
            showFailure(getErrorMessage(error), () => handleJoin(values));
          }
        },
      }
    );
  }

  return (
    <JoinScreen
      operation={operation}
      isNewOperation={isNewOperation}
      hasEnded={operation?.status === 'ended' || [loadError, joinError].some(isOperationEndedError)}
      loadError={loadError ? getErrorMessage(loadError) : undefined}
      isJoining={isPending || isSuccess}
      passwordError={passwordError}
      lockoutSeconds={lockoutSeconds}
      onRetryLoad={() => void refetch()}
      onChangePassword={clearRejection}
      onJoin={handleJoin}
      onBack={navigation.goBack}
    />
  );
}
