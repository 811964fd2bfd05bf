/** The location permission, combined with the system's location switch. */

import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LocationAccess } from '../core/location';
import { LOCATION_ACCESS_KEY } from '../state/queryKeys';
import { useServices } from '../state/ServicesContext';

/** Android's quick settings switch location off without any event that reaches the app. */
const POLL_INTERVAL_MS = 3_000;

export interface LocationAccessControls {
  /** Null until the first check finishes. */
  access: LocationAccess | null;
  requestAccess: () => void;
  openSettings: () => void;
}

/** Returns the current access without prompting, or null until the first check finishes. */
export function useCurrentLocationAccess(): LocationAccess | null {
  const { device } = useServices();
  const { data: access } = useQuery({
    queryKey: LOCATION_ACCESS_KEY,
    queryFn: () => device.location.getAccess(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return access ?? null;
}

/** Shows the system prompt if the player has not answered it yet. */
export function useLocationAccess(): LocationAccessControls {
  const { device, queryClient } = useServices();
  const access = useCurrentLocationAccess();
  const { mutate: requestAccess } = useMutation({
    mutationFn: () => device.location.requestAccess(),
    onSuccess: (newAccess) => queryClient.setQueryData(LOCATION_ACCESS_KEY, newAccess),
  });

  useEffect(() => {
    if (access === 'undetermined') {
      requestAccess();
    }
  }, [access, requestAccess]);

  return {
    access,
    requestAccess: () => requestAccess(),
    openSettings: () => void device.location.openSettings(),
  };
}
