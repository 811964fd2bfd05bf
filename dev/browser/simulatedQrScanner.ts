import { useEffect, useEffectEvent, type ComponentProps } from 'react';

import type { DeviceServices } from '../../src/services/device/types';
import { readCameraState, writeCameraState } from './cameraState';

type QrScanner = DeviceServices['qrScanner'];

const FRAME_INTERVAL_MS = 200;

/** Draws no picture. Like a real scanner, it reports the visible code on every frame. */
function SimulatedScannerView({ onScan, onError }: ComponentProps<QrScanner['ScannerView']>): null {
  const handleFrame = useEffectEvent(() => {
    const { isFailing, visibleText } = readCameraState();
    if (isFailing) {
      onError();
    } else if (visibleText) {
      onScan(visibleText);
    }
  });
  useEffect(() => {
    const timer = setInterval(() => handleFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return null;
}

export const simulatedQrScanner: QrScanner = {
  ScannerView: SimulatedScannerView,

  getAccess: async () => readCameraState().access,

  requestAccess: async () => {
    if (readCameraState().access === 'undetermined') {
      writeCameraState({ access: 'granted' });
    }
    return readCameraState().access;
  },

  openSettings: async () => {
    writeCameraState({ access: 'granted' });
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
