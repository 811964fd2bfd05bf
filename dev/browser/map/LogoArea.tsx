/** Marks where Google Maps draws its logo, so that a test can check that nothing covers it. */
import type { JSX } from 'react';
import type { EdgePadding } from 'react-native-maps';

const LOGO_SIZE = { width: 72, height: 30 };

export function LogoArea({ padding }: { padding?: EdgePadding }): JSX.Element {
  const { left = 0, bottom = 0 } = padding ?? {};
  return (
    <div data-testid="map-logo" style={{ position: 'absolute', left, bottom, ...LOGO_SIZE }} />
  );
}
