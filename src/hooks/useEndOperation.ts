/** Ends the operation for everyone, and closes this session without waiting for the socket. */

import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { endOperation } from '../services/api/operationControl';
import { exitOperation } from '../state/exitOperation';
import { isCurrentOperation } from '../state/isCurrentOperation';
import { useServices } from '../state/ServicesContext';

export function useEndOperation(): UseMutationResult<void, Error, string> {
  const { apiClient } = useServices();
  return useMutation({
    mutationFn: (operationId) => endOperation(apiClient, operationId),
    onSuccess: (_response, operationId) => {
      if (isCurrentOperation(operationId)) exitOperation('ended');
    },
  });
}
