/** The camera view that reads an invite's QR code, or the reason why there is none. */

import type { JSX } from 'react';

import { ActionButton, ScreenLayout, StateMessage } from '../components/common';
import { Viewfinder, type ViewfinderProps } from '../components/invite';

const TITLE = 'Scan Invite';

export type ScannerStatus = 'idle' | 'scanning' | 'denied' | 'failed';

export interface ScanInviteScreenProps extends Omit<ViewfinderProps, 'isCameraActive'> {
  status: ScannerStatus;
  onRetry: () => void;
  onOpenSettings: () => void;
  onBack: () => void;
}

export function ScanInviteScreen({
  status,
  onRetry,
  onOpenSettings,
  onBack,
  ...viewfinderProps
}: ScanInviteScreenProps): JSX.Element {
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

  return (
    <ScreenLayout title={TITLE} isScrollable={false} onBack={onBack}>
      <Viewfinder isCameraActive={status === 'scanning'} {...viewfinderProps} />
    </ScreenLayout>
  );
}
