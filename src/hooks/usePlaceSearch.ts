/** Searches the bundled gazetteer, which is loaded after the first render and freed when unused. */

import { useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import { searchPlaces, type Place } from '../core/gazetteer';
import { parseCoordinates, type Position } from '../core/geo';
import { loadGazetteer } from '../services/gazetteer/loadGazetteer';
import { GAZETTEER_KEY } from '../state/queryKeys';

export type PlaceSearchResult =
  | { kind: 'idle' }
  | { kind: 'coordinates'; position: Position }
  | { kind: 'places'; places: Place[] }
  | { kind: 'noMatch'; query: string };

export function usePlaceSearch(text: string): PlaceSearchResult {
  const query = useDeferredValue(text.trim());
  const { data: gazetteer } = useQuery({
    queryKey: GAZETTEER_KEY,
    queryFn: loadGazetteer,
    staleTime: 'static',
    throwOnError: true,
  });

  if (query === '' || gazetteer === undefined) return { kind: 'idle' };
  const position = parseCoordinates(query);
  if (position !== null) return { kind: 'coordinates', position };
  const places = searchPlaces(gazetteer, query);
  return places.length > 0 ? { kind: 'places', places } : { kind: 'noMatch', query };
}
