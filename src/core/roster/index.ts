export { findAssignment, type Assignment } from './assignment';
export { describeMembershipChanges } from './membershipChanges';
export { formatPlayerStatus, isPlayerCurrent, isVisiblePlayer } from './playerStatus';
