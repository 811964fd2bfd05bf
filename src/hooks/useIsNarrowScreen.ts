import { useWindowDimensions } from 'react-native';

import { useIsLandscape } from './useIsLandscape';

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone, and on any phone whose system text size leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  // In landscape, panels are side by side.
  const columnCount = useIsLandscape() ? 2 : 1;
  return width / columnCount / fontScale < MIN_REGULAR_WIDTH;
}
