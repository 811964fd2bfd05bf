import type { JSX } from 'react';

import { DEFAULT_GPS_STATE, readGpsState, type GpsState } from './gpsState';
import { convertToCoordinate, convertToLeafletPosition } from './map/conversions';
import { LeafletMapView } from './map/LeafletMapView';
import { LeafletMarker } from './map/LeafletMarker';
import { useStoredState } from './useStoredState';

export interface GpsPanelProps {
  onChange: (changes: Partial<GpsState>) => void;
}

const CHOICE_GROUPS = [
  {
    field: 'signal',
    title: 'GPS',
    labels: { available: 'Available', lost: 'Lost', failed: 'Receiver error' },
  },
  {
    field: 'access',
    title: 'Location access',
    labels: {
      granted: 'Precise',
      approximate: 'Approximate',
      denied: 'Denied',
      servicesOff: 'Switched off',
    },
  },
  { field: 'screen', title: 'Screen', labels: { on: 'On', off: 'Off' } },
] as const;

export function GpsPanel({ onChange }: GpsPanelProps): JSX.Element {
  const gpsState = useStoredState(readGpsState);

  return (
    <>
      <p>Click the site to move there.</p>
      <LeafletMapView
        style={{ height: 260 }}
        initialCamera={{
          center: convertToCoordinate(DEFAULT_GPS_STATE),
          zoom: 15.5,
          heading: 0,
          pitch: 0,
        }}
        onPress={({ nativeEvent }) => onChange(convertToLeafletPosition(nativeEvent.coordinate))}
      >
        <LeafletMarker coordinate={convertToCoordinate(gpsState)} anchor={{ x: 0.5, y: 0.5 }}>
          <div className="gps-position" />
        </LeafletMarker>
      </LeafletMapView>
      <fieldset>
        <legend>Compass</legend>
        <input
          type="range"
          aria-label="Heading"
          max={355}
          step={5}
          defaultValue={gpsState.headingDegrees ?? 0}
          onChange={({ target }) => onChange({ headingDegrees: target.valueAsNumber })}
        />
        {gpsState.headingDegrees}°
      </fieldset>
      {CHOICE_GROUPS.map(({ field, title, labels }) => (
        <fieldset key={field}>
          <legend>{title}</legend>
          {Object.entries(labels).map(([value, label]) => (
            <label key={value}>
              <input
                type="radio"
                name={field}
                value={value}
                checked={gpsState[field] === value}
                onChange={() => onChange({ [field]: value })}
              />
              {label}
            </label>
          ))}
        </fieldset>
      ))}
    </>
  );
}
