import { useSharedMarkerStore } from '../sharedMarkerStore';

const MARKER = { id: 'marker-1' };

describe('useSharedMarkerStore', () => {
  const { addSharedMarker, removeSharedMarker } = useSharedMarkerStore.getState();

  it('should hold a marker once when both the response and the event report it', () => {
    addSharedMarker(MARKER);
    addSharedMarker(MARKER);

    expect(useSharedMarkerStore.getState().sharedMarkers).toEqual([MARKER]);
  });

  it('should not restore a deleted marker from a late response', () => {
    addSharedMarker(MARKER);
    removeSharedMarker('marker-1');

    addSharedMarker(MARKER);

    expect(useSharedMarkerStore.getState().sharedMarkers).toEqual([]);
  });
});
