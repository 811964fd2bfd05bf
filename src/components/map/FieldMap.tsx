/** Draws the state of a game on the satellite map. */

import type { JSX, ReactNode } from 'react';
import type { EdgePadding } from 'react-native-maps';

import type { Position } from '../../core/geo';
import type { FieldState } from '../../hooks/useFieldState';
import { layOutField } from './fieldLayout';
import { listFieldMarkers, type MarkerSubject } from './fieldMarkers';
import { FieldOverlay } from './FieldOverlay';
import { resolveTap } from './resolveTap';
import { SatelliteMap } from './SatelliteMap';
import { SymbolMarker } from './SymbolMarker';
import { TargetLine } from './TargetLine';
import { TargetMarker } from './TargetMarker';
import type { FollowingCamera } from './useFollowingCamera';
import { useZoomToTarget } from './useZoomToTarget';

const CLUSTER_ZOOM_CHANGE = 2;

export interface FieldMapProps {
  field: FieldState;
  camera: FollowingCamera;
  padding: EdgePadding;
  ownMarker: ReactNode;
  onSetTarget: (position: Position) => void;
  onLongPress: (position: Position) => void;
  onSelect: (subject: MarkerSubject) => void;
}

export function FieldMap({
  field,
  camera,
  padding,
  ownMarker,
  onSetTarget,
  onLongPress,
  onSelect,
}: FieldMapProps): JSX.Element {
  const { operation, overlayImage, ownFix, target } = field;
  const { viewport, mapProps } = camera;
  const markers = viewport ? layOutField(listFieldMarkers(field), viewport, ownFix) : [];
  const skipZoomTo = useZoomToTarget(target, camera.zoomOutTo);

  const handlePress = (position: Position, isMarkerPress: boolean): void => {
    if (!viewport) return;
    const action = resolveTap(position, {
      markers,
      ownPosition: ownFix,
      zoom: viewport.zoom,
      isMarkerPress,
    });
    if (action.name === 'select') {
      onSelect(action.subject);
    } else if (action.name === 'zoomIn') {
      camera.centerOn(action.position, CLUSTER_ZOOM_CHANGE);
    } else if (action.name === 'setTarget') {
      skipZoomTo(action.position);
      onSetTarget(action.position);
    }
  };

  return (
    <SatelliteMap
      testID="field-map"
      padding={padding}
      onPress={(position) => handlePress(position, false)}
      onMarkerPress={(position) => handlePress(position, true)}
      onLongPress={onLongPress}
      {...mapProps}
    >
      {operation?.overlay && overlayImage.uri !== null && (
        <FieldOverlay overlay={operation.overlay} imageUri={overlayImage.uri} />
      )}
      {ownFix && target && <TargetLine from={ownFix} to={target} />}
      {target && <TargetMarker position={target} />}
      {ownMarker}
      {markers.map(({ item: { id, subject, ...markerProps }, label }) => (
        // A different zIndex needs a new native marker.
        <SymbolMarker
          key={`${id}:${markerProps.zIndex}`}
          labelSide={label?.side}
          labelGap={label?.gap}
          {...markerProps}
        />
      ))}
    </SatelliteMap>
  );
}
