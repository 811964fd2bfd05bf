/** Everything that runs regardless of the screen: the socket, the GPS and position publishing. */

import { selectOperationId, useSessionStore } from '../../state/sessionStore';
import { useIsForeground } from '../useIsForeground';
import { useBackgroundSharing } from './useBackgroundSharing';
import { useLeaveDelivery } from './useLeaveDelivery';
import { useLobbyUpdates } from './useLobbyUpdates';
import { useLocationTracking } from './useLocationTracking';
import { useNotificationPermission } from './useNotificationPermission';
import { useOperationCache } from './useOperationCache';
import { useOperationChannel } from './useOperationChannel';
import { useOverlayImageSync } from './useOverlayImageSync';
import { usePositionPublisher } from './usePositionPublisher';
import { useRealtimeConnection } from './useRealtimeConnection';
import { useSessionCleanup } from './useSessionCleanup';
import { useSosDelivery } from './useSosDelivery';

/** Call it once, above the navigator. */
export function useLiveSync(): void {
  const isForeground = useIsForeground();
  const operationId = useSessionStore(selectOperationId);

  useLobbyUpdates();
  useOperationChannel(operationId, isForeground);
  useOperationCache(operationId);
  useOverlayImageSync(operationId);
  useLeaveDelivery();
  useLocationTracking(operationId, isForeground);
  usePositionPublisher(isForeground);
  useBackgroundSharing(operationId, isForeground);
  useNotificationPermission();
  useSosDelivery(operationId, isForeground);
  useSessionCleanup(operationId);
  // Last, so that the hooks above have unsubscribed when it closes the socket deliberately.
  useRealtimeConnection(isForeground);
}
