/** Runs the GPS, and only while the app is in the foreground inside an operation. */

import { useEffect } from 'react';

import { startLocationTracker } from '../../services/location/locationTracker';
import { useLocationStore } from '../../state/locationStore';
import { getServerNowMs } from '../../state/serverClockStore';
import { useServices } from '../../state/ServicesContext';
import { useCurrentLocationAccess } from '../useLocationAccess';

export function useLocationTracking(operationId: string | null, isForeground: boolean): void {
  const { device } = useServices();
  const access = useCurrentLocationAccess();
  const recordFix = useLocationStore((state) => state.recordFix);
  const setGpsStatus = useLocationStore((state) => state.setGpsStatus);
  const clearFix = useLocationStore((state) => state.clearFix);

  useEffect(() => {
    if (operationId === null || !isForeground || access !== 'granted') return;
    const stopTracker = startLocationTracker(device.location, {
      getServerNowMs,
      onFix: recordFix,
      onLoss: () => setGpsStatus('lost'),
    });
    return () => {
      stopTracker();
      setGpsStatus('searching');
    };
  }, [device, operationId, isForeground, access, recordFix, setGpsStatus]);

  useEffect(() => {
    if (operationId === null) return;
    return clearFix;
  }, [operationId, clearFix]);
}
