/** Loads the operation and maps each refusal to a field error, a countdown, a state or a toast. */

import { useEffect, type JSX } from 'react';

import type { JoinFormValues } from '../../components/join';
import { useJoinOperation } from '../../hooks/useJoinOperation';
import { useOperation } from '../../hooks/useOperation';
import { usePasswordRejection } from '../../hooks/usePasswordRejection';
import { JoinScreen } from '../../screens/JoinScreen';
import { getApiError, getErrorMessage } from '../../services/api/errors';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { hideToast, showRetryToast } from '../../services/toasts';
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

  // Retry must not outlive this screen.
  useEffect(() => hideToast, []);

  function handleJoin(values: JoinFormValues): void {
    if (!operation) return;
    hideToast();
    clearRejection();
    joinOperation(
      { operation, ...values },
      {
        onSuccess: playSuccessHaptic,
        onError: (error) => {
          if (recordRejection(error) || isOperationEndedError(error)) {
            playErrorHaptic();
          } else {
            showRetryToast(getErrorMessage(error), () => handleJoin(values));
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
