/** Runs the camera while the route is focused, and hands the first invite it reads to AcceptInvite. */

import { useIsFocused } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { parseInviteToken } from '../../core/invite';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { ScanInviteScreen, type ScannerStatus } from '../../screens/ScanInviteScreen';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../state/ServicesContext';
import type { RouteProps } from '../types';

const UNKNOWN_CODE_TIMEOUT_MS = 2_500;

export function ScanInviteWrapper({ navigation }: RouteProps<'ScanInvite'>): JSX.Element {
  const { qrScanner } = useServices().device;
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasUnknownCode, setHasUnknownCode] = useState(false);
  const scheduleUnknownCodeReset = useDebouncedCallback(
    () => setHasUnknownCode(false),
    UNKNOWN_CODE_TIMEOUT_MS
  );

  function getStatus(): ScannerStatus {
    if (access !== null && access !== 'granted') return 'denied';
    if (hasCameraFailed) return 'failed';
    return access === 'granted' && isFocused ? 'scanning' : 'idle';
  }

  function handleScan(text: string): void {
    // More frames arrive between the first accepted code and the next render.
    if (!navigation.isFocused()) return;
    const token = parseInviteToken(text);
    if (token === null) {
      setHasUnknownCode(true);
      scheduleUnknownCodeReset();
    } else {
      playSuccessHaptic();
      navigation.replace('AcceptInvite', { token });
    }
  }

  return (
    <ScanInviteScreen
      status={getStatus()}
      hasUnknownCode={hasUnknownCode}
      onScan={handleScan}
      onCameraError={() => setHasCameraFailed(true)}
      onRetry={() => setHasCameraFailed(false)}
      onOpenSettings={() => void qrScanner.openSettings()}
      onBack={navigation.goBack}
    />
  );
}
