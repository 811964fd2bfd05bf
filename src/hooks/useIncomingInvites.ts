/** Records each invite link that launches the app or reaches it while running. */

import { useEffect } from 'react';

import { parseInviteToken } from '../core/invite';
import { usePendingInviteStore } from '../state/pendingInviteStore';
import { useServices } from '../state/ServicesContext';

/** Call it once, above the navigator. */
export function useIncomingInvites(): void {
  const { device } = useServices();
  const setToken = usePendingInviteStore((state) => state.setToken);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const token = parseInviteToken(url ?? '');
      if (token !== null) setToken(token);
    }
    void device.links.getInitialUrl().then(handleUrl);
    const subscription = device.links.watchUrls(handleUrl);
    return () => subscription.remove();
  }, [device, setToken]);
}
