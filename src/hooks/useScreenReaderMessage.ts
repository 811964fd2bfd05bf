import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes. `aria-live` cannot do this:
 * iOS has no live regions, and `Text` ignores the prop on Android.
 */
export function useScreenReaderMessage(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
