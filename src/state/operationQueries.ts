/** Applies socket events to the cached operation lists and details. */

import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { CountEvent, Operation, OperationPage } from '../services/api/schema.generated';
import { operationKeys } from './queryKeys';

function writeActiveCount(
  queryClient: QueryClient,
  { operationId, activeCount }: CountEvent
): void {
  const updatePage = (page: OperationPage): OperationPage => ({
    ...page,
    items: page.items.map((item) => (item.id === operationId ? { ...item, activeCount } : item)),
  });
  queryClient.setQueriesData<InfiniteData<OperationPage>>(
    // Writing to a failed query would clear its error, and with it the offline banner.
    { queryKey: operationKeys.lists, predicate: ({ state }) => state.status === 'success' },
    (list) => list && { ...list, pages: list.pages.map(updatePage) }
  );
  queryClient.setQueryData<Operation>(
    operationKeys.detail(operationId),
    (operation) => operation && { ...operation, activeCount }
  );
}

/** A response in flight may predate `event`, so the count is written again after it arrives. */
export async function applyCountEvent(queryClient: QueryClient, event: CountEvent): Promise<void> {
  writeActiveCount(queryClient, event);

  const pendingQueries = { queryKey: operationKeys.all, fetchStatus: 'fetching' } as const;
  if (queryClient.isFetching(pendingQueries) > 0) {
    await queryClient.refetchQueries(pendingQueries, { cancelRefetch: false });
    writeActiveCount(queryClient, event);
  }
}

/** Refetches what is on screen. A response in flight is discarded, as it may be outdated. */
export async function reloadOperations(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: operationKeys.all });
  await queryClient.invalidateQueries({ queryKey: operationKeys.all });
}
