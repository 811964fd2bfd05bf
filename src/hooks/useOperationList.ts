/** The Lobby's paged, searchable list. Socket events keep it current. */

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { normalizeName } from '../core/operation';
import { getApiError, getErrorMessage } from '../services/api/errors';
import { listOperations } from '../services/api/operations';
import type { OperationSummary } from '../services/api/schema.generated';
import { operationKeys } from '../state/queryKeys';
import { recordServerTime } from '../state/serverClockStore';
import { useServices } from '../state/ServicesContext';

const SEARCH_DEBOUNCE_MS = 250;

export interface OperationListState {
  operations: OperationSummary[];
  /** Number of matches on all pages. */
  totalCount: number;
  /** The search that produced `operations`. It trails the typed text while a request is pending. */
  appliedSearch: string;
  isLoading: boolean;
  /** True from a failed request until the next successful one. */
  isOffline: boolean;
  /** Set if the server itself refused the failed request. */
  serverErrorMessage?: string;
  /** True only during `refreshList`, not during a background refetch. */
  isRefreshing: boolean;
  isLoadingMore: boolean;
  refreshList: () => void;
  loadNextPage: () => void;
}

export function useOperationList(searchText: string): OperationListState {
  const { apiClient } = useServices();
  const [search] = useDebounce(normalizeName(searchText), SEARCH_DEBOUNCE_MS);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const query = useInfiniteQuery({
    queryKey: operationKeys.list(search),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = await listOperations(apiClient, { search, cursor }, signal);
      recordServerTime(page.serverTime);
      return { ...page, search };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepPreviousData,
  });

  const pages = query.data?.pages ?? [];
  // A refetch resets `isError` while there is no data, so the timestamps are compared instead.
  const isOffline = query.failureCount > 0 || query.errorUpdatedAt > query.dataUpdatedAt;
  const error = query.failureReason ?? query.error;

  return {
    operations: pages.flatMap((page) => page.items),
    totalCount: pages[0]?.totalCount ?? 0,
    appliedSearch: pages[0]?.search ?? search,
    isLoading: query.isPending && !isOffline,
    isOffline,
    serverErrorMessage: getApiError(error) ? getErrorMessage(error) : undefined,
    isRefreshing,
    isLoadingMore: query.isFetchingNextPage,
    refreshList: () => {
      setIsRefreshing(true);
      void query.refetch().finally(() => setIsRefreshing(false));
    },
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}
