/** Merges dense groups of markers, but only as far as needed: each native marker costs a bitmap. */

import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { Position } from '../geo';
import { projectPosition, type Point } from './projection';

const MAX_MARKER_COUNT = 150;
const MAX_EXEMPT_PRIORITY_COUNT = 75;

/** Both are ordered from merging the fewest items to merging the most. */
const CELL_SIZES = [56, 80, 112, 160, 224, 320];
const MIN_CLUSTER_SIZES = [8, 4, 2];

export interface ClusterItem extends Position {
  hasPriority: boolean;
  /** Only items with the same key merge. An item without a key never does. */
  clusterKey?: string;
}

export interface Cluster<TItem> {
  /** Stays the same while members enter and leave the grid cell. */
  id: string;
  members: TItem[];
}

export interface Clustering<TItem> {
  singleItems: readonly TItem[];
  clusters: Cluster<TItem>[];
}

interface ProjectedItem<TItem> {
  item: TItem;
  point: Point;
}

/** `projectedItems` must share one `clusterKey`. */
function groupByCell<TItem extends ClusterItem>(
  projectedItems: readonly ProjectedItem<TItem>[],
  cellSize: number
): Cluster<TItem>[] {
  // Keyed by numbers, which is much faster than building a string key for each item.
  const groupsByRow = new Map<number, Map<number, Cluster<TItem>>>();
  const groups: Cluster<TItem>[] = [];
  for (const { item, point } of projectedItems) {
    const row = Math.floor(point.y / cellSize);
    const column = Math.floor(point.x / cellSize);
    const groupByColumn = groupsByRow.get(row) ?? new Map<number, Cluster<TItem>>();
    const group = groupByColumn.get(column);
    if (group) {
      group.members.push(item);
    } else {
      const newGroup = { id: `${column}:${row}:${item.clusterKey}`, members: [item] };
      groupsByRow.set(row, groupByColumn.set(column, newGroup));
      groups.push(newGroup);
    }
  }
  return groups;
}

function chooseClusters<TItem extends ClusterItem>(
  items: readonly TItem[],
  zoom: number,
  excessCount: number
): Cluster<TItem>[] {
  const projectedItems = items.map((item) => ({ item, point: projectPosition(item, zoom) }));
  const itemsPerKey = Object.values(groupBy(projectedItems, ({ item }) => item.clusterKey));
  let clusters: Cluster<TItem>[] = [];
  for (const cellSize of CELL_SIZES) {
    const groups = itemsPerKey.flatMap((keyItems) => groupByCell(keyItems, cellSize));
    for (const minSize of MIN_CLUSTER_SIZES) {
      clusters = groups.filter(({ members }) => members.length >= minSize);
      if (sumBy(clusters, ({ members }) => members.length - 1) >= excessCount) return clusters;
    }
  }
  return clusters;
}

/** Items with priority stay single unless they alone would use more than half of the limit. */
export function clusterItems<TItem extends ClusterItem>(
  items: readonly TItem[],
  zoom: number
): Clustering<TItem> {
  if (items.length <= MAX_MARKER_COUNT) return { singleItems: items, clusters: [] };

  const keyedItems = items.filter((item) => item.clusterKey !== undefined);
  const [priorityItems, otherItems] = partition(keyedItems, (item) => item.hasPriority);
  const candidates = priorityItems.length > MAX_EXEMPT_PRIORITY_COUNT ? keyedItems : otherItems;
  const clusters = chooseClusters(candidates, zoom, items.length - MAX_MARKER_COUNT);
  const mergedItems = new Set(clusters.flatMap(({ members }) => members));
  return { singleItems: items.filter((item) => !mergedItems.has(item)), clusters };
}
