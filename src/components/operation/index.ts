export { EndOperationDialog } from './EndOperationDialog';
export { ForceCard } from './ForceCard';
export { LockedUnitRow, type LockedUnitRowProps } from './LockedUnitRow';
export { PlayerSheet, type PlayerSheetProps } from './PlayerSheet';
export { PositionDetails } from './PositionDetails';
export { Roster, type RosterProps } from './Roster';
export { RosterNotices } from './RosterNotices';
