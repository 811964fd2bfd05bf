/** Draws the state of a game on the satellite map, and resolves what a tap has hit. */

import { useEffect, useRef, type JSX, type ReactNode } from 'react';
import type { EdgePadding } from 'react-native-maps';

import type { Position } from '../../core/geo';
import { findMarkerAt, projectPosition } from '../../core/markers';
import type { FieldState } from '../../hooks/useFieldState';
import { layOutField } from './fieldLayout';
import { listFieldMarkers, type MarkerSubject } from './fieldMarkers';
import { FieldOverlay } from './FieldOverlay';
import { SatelliteMap } from './SatelliteMap';
import { SymbolMarker } from './SymbolMarker';
import { TargetLine } from './TargetLine';
import { TargetMarker } from './TargetMarker';
import type { FollowingCamera } from './useFollowingCamera';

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
  const { viewport, mapProps, zoomOutTo } = camera;
  const markers = viewport ? layOutField(listFieldMarkers(field), viewport, ownFix) : [];

  const shownTargetRef = useRef(target);
  useEffect(() => {
    // A target that was typed or taken from a card, unlike a tapped one, may be off the screen.
    if (target && target !== shownTargetRef.current) zoomOutTo(target);
    shownTargetRef.current = target;
  }, [target, zoomOutTo]);

  const setShownTarget = (position: Position): void => {
    shownTargetRef.current = position;
    onSetTarget(position);
  };

  const handlePress = (position: Position, isMarkerPress: boolean): void => {
    if (!viewport) return;
    const { zoom } = viewport;
    const point = projectPosition(position, zoom);
    const item = findMarkerAt(markers, point)?.item;
    const isOwnMarker = ownFix && findMarkerAt([{ symbol: projectPosition(ownFix, zoom) }], point);
    if (item?.subject) {
      onSelect(item.subject);
    } else if (item?.memberCount) {
      camera.centerOn(item, CLUSTER_ZOOM_CHANGE);
    } else if (item) {
      setShownTarget({ lat: item.lat, lng: item.lng });
    } else if (!isMarkerPress && !isOwnMarker) {
      setShownTarget(position);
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
          {...markerProps}
        />
      ))}
    </SatelliteMap>
  );
}
