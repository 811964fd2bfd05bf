export { ForceCard, type ForceCardProps } from './ForceCard';
export { LockedUnitRow, type LockedUnitRowProps } from './LockedUnitRow';
