import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 520;

/** True in landscape, and on a small phone while the alert bar adds to the top inset. */
export function useIsMapShort(): boolean {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top < MIN_REGULAR_HEIGHT;
}
