import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOperation } from '../services/api/operations';
import type { Operation } from '../services/api/schema.generated';
import { operationKeys } from '../state/queryKeys';
import { useServices } from '../state/ServicesContext';

/** Loads one operation. Socket events keep its `status` and `activeCount` current. */
export function useOperation(operationId: string): UseQueryResult<Operation> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: operationKeys.detail(operationId),
    queryFn: ({ signal }) => getOperation(apiClient, operationId, signal),
  });
}
