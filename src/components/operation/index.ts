export { ButtonRow, type ButtonRowProps } from './ButtonRow';
export { ForceCard, type ForceCardProps } from './ForceCard';
export { LockedUnitRow, type LockedUnitRowProps } from './LockedUnitRow';
export { PlayerSheet, type PlayerSheetProps } from './PlayerSheet';
export { Roster, type RosterProps } from './Roster';
