export { ForceCard, type ForceCardProps } from './ForceCard';
export { LockedUnitRow, type LockedUnitRowProps } from './LockedUnitRow';
export { PlayerSheet, type PlayerSheetProps } from './PlayerSheet';
export { PositionDetails, type PositionDetailsProps } from './PositionDetails';
export { Roster, type RosterProps } from './Roster';
