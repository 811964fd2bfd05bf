import type { EdgePadding } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';

/** Returns the padding that keeps Google's logo, at the bottom left, clear of `FieldPanels`. */
export function useMapPadding(cardHeight: number): EdgePadding {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  // The map fills the screen, and the card is beside the logo.
  if (isLandscape) return insets;
  // Padding both edges moves the logo above the card without shifting the map's center.
  return { top: insets.top + cardHeight, bottom: cardHeight, left: 0, right: 0 };
}
