export { applyPlayerBatch, indexPlayers } from './livePlayers';
export { getMarkerPlayers } from './markerVisibility';
