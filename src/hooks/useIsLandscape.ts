import { useWindowDimensions } from 'react-native';

/** Excludes half of a split portrait screen, which can also be wider than it is high. */
const MIN_LANDSCAPE_WIDTH = 560;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= MIN_LANDSCAPE_WIDTH;
}
