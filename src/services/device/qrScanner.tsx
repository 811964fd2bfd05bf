/** `QrScanner` on expo-camera. */

import { Camera, CameraView } from 'expo-camera';
import type { JSX } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { QrScanner, ScannerViewProps } from './types';

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): JSX.Element {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export const qrScanner: QrScanner = {
  ScannerView,
  getAccess: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};
