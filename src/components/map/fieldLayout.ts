/** Chooses the markers to mount: those on the screen, with dense groups merged and labels placed. */

import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';

import type { Position } from '../../core/geo';
import {
  clusterItems,
  filterOnScreen,
  layOutMarkers,
  type Cluster,
  type PlacedMarker,
  type Viewport,
} from '../../core/markers';
import { colors } from '../../styles/theme';
import type { FieldMarker } from './fieldMarkers';
import { Z_INDEXES } from './zIndexes';

const CLUSTER_SYMBOL_SIZE = 36;

function buildClusterMarker({ id, members }: Cluster<FieldMarker>): FieldMarker {
  const { shape = 'circle', color = colors.primary } = members[0] ?? {};
  const isOfPlayers = shape !== 'square';
  return {
    id,
    testID: 'cluster-marker',
    lat: meanBy(members, (member) => member.lat),
    lng: meanBy(members, (member) => member.lng),
    hasPriority: false,
    zIndex: Z_INDEXES.clusterMarker,
    shape,
    symbolSize: CLUSTER_SYMBOL_SIZE,
    color: isOfPlayers ? color : colors.navy,
    memberCount: members.length,
    labelText: `${members.length} ${isOfPlayers ? 'players' : 'markers'}`,
    labelColor: color,
    isLabelHidden: true,
  };
}

export function layOutField(
  items: readonly FieldMarker[],
  viewport: Viewport,
  ownPosition: Position | null
): PlacedMarker<FieldMarker>[] {
  const { zoom } = viewport;
  const { singleItems, clusters } = clusterItems(filterOnScreen(items, viewport), zoom);
  // Reordering children would remove and insert their native markers.
  const clusterMarkers = sortBy(clusters, 'id').map(buildClusterMarker);
  return layOutMarkers([...singleItems, ...clusterMarkers], { zoom, ownPosition });
}
