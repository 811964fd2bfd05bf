export { findAssignment, type Assignment } from './assignment';
export { formatPlayerStatus, isPlayerCurrent } from './playerStatus';
