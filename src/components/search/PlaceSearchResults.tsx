/** The body of Jump to place: results, or what to type when there are none. */

import type { JSX } from 'react';

import { formatMgrs, type Position } from '../../core/geo';
import type { PlaceSearchResult } from '../../hooks/usePlaceSearch';
import { Card, Notice, Section } from '../common';
import { DestinationRow } from './DestinationRow';
import { NoMatchMessage } from './NoMatchMessage';
import { PlaceSearchExamples } from './PlaceSearchExamples';

export interface PlaceSearchResultsProps {
  result: PlaceSearchResult;
  ownPosition: Position | null;
  onSelectPlace: (position: Position) => void;
  onSelectCoordinates: (position: Position) => void;
}

export function PlaceSearchResults({
  result,
  ownPosition,
  onSelectPlace,
  onSelectCoordinates,
}: PlaceSearchResultsProps): JSX.Element {
  switch (result.kind) {
    case 'idle':
      return (
        <>
          <PlaceSearchExamples />
          <Notice icon="cloud-offline-outline" message="Search works with no signal." />
        </>
      );
    case 'noMatch':
      return (
        <>
          <NoMatchMessage query={result.query} />
          <PlaceSearchExamples />
        </>
      );
    case 'coordinates':
      return (
        <Section label="Go to position">
          <Card>
            <DestinationRow
              icon="locate-outline"
              title={`${result.position.lat.toFixed(6)}, ${result.position.lng.toFixed(6)}`}
              description={`MGRS ${formatMgrs(result.position)}`}
              position={result.position}
              ownPosition={ownPosition}
              onSelect={onSelectCoordinates}
            />
          </Card>
        </Section>
      );
    case 'places':
      return (
        <Section label="Places">
          <Card hasDividers>
            {result.places.map(({ name, regionName, position }, index) => (
              <DestinationRow
                key={index}
                icon="location-outline"
                title={name}
                description={regionName}
                position={position}
                ownPosition={ownPosition}
                onSelect={onSelectPlace}
              />
            ))}
          </Card>
        </Section>
      );
  }
}
