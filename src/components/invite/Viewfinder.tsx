/** The camera picture with its aiming frame, a hint and the light's switch. */

import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { useServices } from '../../state/ServicesContext';
import { colors, radius, spacing } from '../../styles';
import { AppText, IconButton } from '../common';
import { ScanFrame } from './ScanFrame';

export interface ViewfinderProps {
  isCameraActive: boolean;
  /** True while a QR code that is not an invite is in view. */
  hasUnknownCode: boolean;
  onScan: (text: string) => void;
  onCameraError: () => void;
}

export function Viewfinder({
  isCameraActive,
  hasUnknownCode,
  onScan,
  onCameraError,
}: ViewfinderProps): JSX.Element {
  const { ScannerView } = useServices().device.qrScanner;
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const accentColor = hasUnknownCode ? colors.target : colors.textOnDark;
  const hint = hasUnknownCode ? 'Not a Squadgrid invite' : 'Point at the invite code';
  useScreenReaderMessage(hint);

  return (
    <View style={styles.camera}>
      {isCameraActive && (
        <ScannerView isTorchOn={isTorchOn} onScan={onScan} onError={onCameraError} />
      )}
      <View style={styles.frameArea}>
        <ScanFrame color={accentColor} />
      </View>
      <View style={[styles.panel, { marginBottom: insets.bottom + spacing.lg }]}>
        <View accessible style={styles.texts}>
          <AppText variant="heading" color={accentColor}>
            {hint}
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
