/** The camera permission. It is requested on mount and read again on return from the system settings. */

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraAccess } from '../services/device/types';
import { useServices } from '../state/ServicesContext';

/** Returns null until the first request has been answered. */
export function useCameraAccess(): CameraAccess | null {
  const { qrScanner } = useServices().device;
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    void qrScanner.requestAccess().then(setAccess);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void qrScanner.getAccess().then(setAccess);
    });
    return () => subscription.remove();
  }, [qrScanner]);

  return access;
}
