import { useEffect } from 'react';

import { showNoticeToast } from '../../services/toasts';
import { useServices } from '../../state/ServicesContext';
import { useSettingsStore } from '../../state/settingsStore';

/** Asks for the notification permission whenever background sharing is switched on. */
export function useNotificationPermission(): void {
  const { device } = useServices();

  useEffect(() => {
    async function requestPermission(): Promise<void> {
      if (!(await device.notifications.requestPermission())) {
        showNoticeToast(
          "Notifications are off, so you may miss an SOS while the screen is off. Allow them in your phone's settings."
        );
      }
    }

    return useSettingsStore.subscribe((settings, previousSettings) => {
      if (settings.isBackgroundSharingEnabled && !previousSettings.isBackgroundSharingEnabled) {
        void requestPermission();
      }
    });
  }, [device]);
}
