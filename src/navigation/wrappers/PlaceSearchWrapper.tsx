/** Not a route: Overlay Calibration mounts it while the search is open. */

import { useState, type JSX } from 'react';

import { FIELD_ZOOM } from '../../components/map';
import type { Position } from '../../core/geo';
import { useOwnFix } from '../../hooks/useOwnFix';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { PlaceSearchScreen } from '../../screens/PlaceSearchScreen';

/** Shows a town with the countryside around it, where the field is likely to be. */
const TOWN_ZOOM = 13;

export interface PlaceSearchWrapperProps {
  onSelect: (position: Position, zoom: number) => void;
  onClose: () => void;
}

export function PlaceSearchWrapper({ onSelect, onClose }: PlaceSearchWrapperProps): JSX.Element {
  const [query, setQuery] = useState('');
  const result = usePlaceSearch(query);
  const ownFix = useOwnFix();
  return (
    <PlaceSearchScreen
      query={query}
      result={result}
      ownPosition={ownFix}
      onQueryChange={setQuery}
      onSelectPlace={(position) => onSelect(position, TOWN_ZOOM)}
      onSelectCoordinates={(position) => onSelect(position, FIELD_ZOOM)}
      onClose={onClose}
    />
  );
}
