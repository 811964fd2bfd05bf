/** A request behind a single control, whose failure is shown as a toast with Retry. */

import { useMutation } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { getErrorMessage } from '../services/api/errors';
import { playSuccessHaptic } from '../services/haptics';
import { useServices } from '../state/ServicesContext';
import { useSessionStore } from '../state/sessionStore';
import { useRetryToast } from './useRetryToast';

export interface Command<TInput> {
  send: (input: TInput) => void;
  isPending: boolean;
  /** The input of the request in flight, which lets a switch move before the server answers. */
  pendingInput: TInput | undefined;
}

/** `failureSummary` says what failed, for a request whose control may have closed by then. */
export function useCommand<TInput = void>(
  sendRequest: (apiClient: AxiosInstance, input: TInput) => Promise<unknown>,
  onSuccess?: (input: TInput) => unknown,
  failureSummary = ''
): Command<TInput> {
  const { apiClient } = useServices();
  const { showFailure, hideFailure } = useRetryToast();
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (input: TInput) => sendRequest(apiClient, input),
    onSuccess: (_response, input) => onSuccess?.(input),
  });

  const send = (input: TInput): void => {
    hideFailure();
    // Unlike the callbacks of `mutate`, this promise also settles after the control has unmounted.
    mutateAsync(input).then(playSuccessHaptic, (error: unknown) => {
      // After an exit the Lobby explains what happened, and a retry could not succeed.
      if (useSessionStore.getState().session === null) return;
      showFailure([failureSummary, getErrorMessage(error)].join(' ').trim(), () => send(input));
    });
  };

  return { send, isPending, pendingInput: isPending ? variables : undefined };
}
