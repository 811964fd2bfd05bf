/** Not a route: the Field Map mounts it, and it shows until the player has answered once. */

import type { JSX } from 'react';

import { BackgroundSharingSheet } from '../../components/location';
import { useSettingsStore } from '../../state/settingsStore';

export function BackgroundSharingPrompt(): JSX.Element {
  const isUnanswered = useSettingsStore((settings) => settings.isBackgroundSharingEnabled === null);
  const setEnabled = useSettingsStore((settings) => settings.setBackgroundSharingEnabled);
  return <BackgroundSharingSheet isVisible={isUnanswered} onAnswer={setEnabled} />;
}
