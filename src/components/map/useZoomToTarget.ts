import { useEffect, useRef } from 'react';

import type { Position } from '../../core/geo';

/**
 * Calls `zoomOutTo` for each new `target`, since one that was typed or taken from a card may be
 * off the screen. Returns a function that exempts a position: a tapped one is already visible.
 */
export function useZoomToTarget(
  target: Position | null,
  zoomOutTo: (position: Position) => void
): (position: Position) => void {
  const visibleTargetRef = useRef(target);

  useEffect(() => {
    if (target && target !== visibleTargetRef.current) zoomOutTo(target);
    visibleTargetRef.current = target;
  }, [target, zoomOutTo]);

  return (position) => {
    visibleTargetRef.current = position;
  };
}
