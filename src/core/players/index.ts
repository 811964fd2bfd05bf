export { applyPlayerBatch, indexPlayers, type LivePlayer } from './livePlayers';
export { getMarkerPlayers, hasPosition } from './markerVisibility';
