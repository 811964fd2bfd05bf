/** The camera view that reads an invite's QR code, or the reason why there is none. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ActionButton,
  AppText,
  IconButton,
  ScreenLayout,
  StateMessage,
} from '../components/common';
import { ScanFrame } from '../components/invite';
import { useServices } from '../state/ServicesContext';
import { colors, radius, spacing } from '../styles';

const TITLE = 'Scan Invite';

export type ScannerStatus = 'idle' | 'scanning' | 'denied' | 'failed';

export interface ScanInviteScreenProps {
  status: ScannerStatus;
  /** True while a QR code that is not an invite is in view. */
  hasUnknownCode: boolean;
  onScan: (text: string) => void;
  onCameraError: () => void;
  onRetry: () => void;
  onOpenSettings: () => void;
  onBack: () => void;
}

export function ScanInviteScreen({
  status,
  hasUnknownCode,
  onScan,
  onCameraError,
  onRetry,
  onOpenSettings,
  onBack,
}: ScanInviteScreenProps): JSX.Element {
  const { ScannerView } = useServices().device.qrScanner;
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (status === 'denied') {
    return (
      <ScreenLayout
        title={TITLE}
        footer={<ActionButton label="Open Settings" onPress={onOpenSettings} />}
        onBack={onBack}
      >
        <StateMessage
          isCentered
          icon="camera-outline"
          title="Camera is needed to scan"
          message="Allow it in Settings. You can also join with the organiser's link or password."
        />
      </ScreenLayout>
    );
  }
  if (status === 'failed') {
    return (
      <ScreenLayout
        title={TITLE}
        footer={<ActionButton label="Retry" icon="refresh" onPress={onRetry} />}
        onBack={onBack}
      >
        <StateMessage
          isCentered
          icon="camera-outline"
          tone="warning"
          title="The camera didn't start"
          message="Another app may be using it. You can also join with the organiser's link or password."
        />
      </ScreenLayout>
    );
  }

  const accentColor = hasUnknownCode ? colors.target : colors.textOnDark;
  return (
    <ScreenLayout title={TITLE} isScrollable={false} onBack={onBack}>
      <View style={styles.camera}>
        {status === 'scanning' && (
          <ScannerView isTorchOn={isTorchOn} onScan={onScan} onError={onCameraError} />
        )}
        <View style={styles.frameArea}>
          <ScanFrame color={accentColor} />
        </View>
        <View style={[styles.panel, { marginBottom: insets.bottom + spacing.lg }]}>
          <View accessible aria-live="polite" style={styles.texts}>
            <AppText variant="heading" color={accentColor}>
              {hasUnknownCode ? 'Not a Squadgrid invite' : 'Point at the invite code'}
            </AppText>
            <AppText variant="caption" color={colors.textSecondaryOnDark}>
              Your organiser has one for each force.
            </AppText>
          </View>
          <IconButton
            variant="raised"
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            color={isTorchOn ? colors.target : colors.textOnDark}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: colors.navy },
  frameArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
});
