export { findAssignment } from './assignment';
export { describeMembershipChanges } from './membershipChanges';
export { formatPlayerStatus, isPlayerCurrent, isVisiblePlayer } from './playerStatus';
export { searchPlayers } from './searchPlayers';
