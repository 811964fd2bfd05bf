export { ForceCard, type ForceCardProps } from './ForceCard';
export { LockedUnitRow, type LockedUnitRowProps } from './LockedUnitRow';
export { PlayerRow, type PlayerRowProps } from './PlayerRow';
export { PlayerSheet, type PlayerSheetProps } from './PlayerSheet';
export { RosterList, type RosterListProps } from './RosterList';
