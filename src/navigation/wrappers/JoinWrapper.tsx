/** Loads the operation and maps each refusal to a field error, a countdown, a state or a toast. */

import type { JSX } from 'react';

import type { JoinFormValues } from '../../components/join';
import { getJoinRefusal } from '../../core/operation';
import { useAbortController } from '../../hooks/useAbortController';
import { useJoinOperation } from '../../hooks/useJoinOperation';
import { useOperation } from '../../hooks/useOperation';
import { usePasswordRejection } from '../../hooks/usePasswordRejection';
import { useRetryToast } from '../../hooks/useRetryToast';
import { JoinScreen } from '../../screens/JoinScreen';
import { getApiError, getErrorMessage } from '../../services/api/errors';
import { getErrorRefusal } from '../../services/api/joinRefusal';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import type { RouteProps } from '../types';

export function JoinWrapper({ navigation, route }: RouteProps<'Join'>): JSX.Element {
  const { operationId, invite, isNewOperation = false } = route.params;
  const { data: operation, error: loadError, refetch } = useOperation(operationId);
  const { mutate: joinOperation, error: joinError, isPending, isSuccess } = useJoinOperation();
  const { passwordError, lockoutSeconds, recordRejection, clearRejection } = usePasswordRejection();
  const { showFailure, hideFailure } = useRetryToast();
  const { createSignal } = useAbortController();
  const expectedRefusal = operation ? getJoinRefusal(operation, invite?.forceId) : null;

  const handleJoin = (values: JoinFormValues): void => {
    if (!operation) return;
    hideFailure();
    clearRejection();
    joinOperation(
      { operation, inviteToken: invite?.token, signal: createSignal(), ...values },
      {
        onSuccess: playSuccessHaptic,
        onError: (error) => {
          // The commander may have changed the units, or the password and with it the salt.
          if (getApiError(error)) void refetch();
          if (recordRejection(error) || getErrorRefusal(error)) {
            playErrorHaptic();
          } else {
            showFailure(getErrorMessage(error), () => handleJoin(values));
          }
        },
      }
    );
  };

  return (
    <JoinScreen
      operation={operation}
      isNewOperation={isNewOperation}
      refusal={getErrorRefusal(joinError) ?? getErrorRefusal(loadError) ?? expectedRefusal}
      invitedForceId={invite?.forceId}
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
