/** The commander's invites, and the lookup of one that a player has scanned or opened. */

import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listInvites, lookUpInvite, replaceInvite } from '../services/api/invites';
import type { Invite, InviteDetails } from '../services/api/schema.generated';
import { inviteKeys, operationKeys } from '../state/queryKeys';
import { useServices } from '../state/ServicesContext';

export function useInvites(operationId: string): UseQueryResult<Invite[]> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: inviteKeys.list(operationId),
    queryFn: ({ signal }) => listInvites(apiClient, operationId, signal),
  });
}

export function useReplaceInvite(operationId: string): UseMutationResult<Invite, Error, Invite> {
  const { apiClient, queryClient } = useServices();
  const queryKey = inviteKeys.list(operationId);
  return useMutation({
    mutationFn: (oldInvite) => replaceInvite(apiClient, operationId, oldInvite),
    onSuccess: (newInvite) =>
      queryClient.setQueryData<Invite[]>(queryKey, (invites) =>
        invites?.map((invite) => (invite.forceId === newInvite.forceId ? newInvite : invite))
      ),
    // Also after a failure: the server may have replaced the token and only the response was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export function useInviteDetails(token: string): UseQueryResult<InviteDetails> {
  const { apiClient, queryClient } = useServices();
  return useQuery({
    queryKey: inviteKeys.lookup(token),
    queryFn: async ({ signal }) => {
      const details = await lookUpInvite(apiClient, token, signal);
      // Join then opens without waiting for a second request.
      queryClient.setQueryData(operationKeys.detail(details.operation.id), details.operation);
      return details;
    },
    // A token that was valid at one scan may have been replaced before the next.
    gcTime: 0,
  });
}
