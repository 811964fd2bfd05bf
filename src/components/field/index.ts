export { FieldPanels, type FieldPanelsProps } from './FieldPanels';
export { FieldStatus, type FieldStatusProps } from './FieldStatus';
export { FieldToolbar, type FieldToolbarProps } from './FieldToolbar';
export { GpsSearchCover } from './GpsSearchCover';
export { LeaveDialog, type LeaveDialogProps } from './LeaveDialog';
export { PositionBar, type PositionBarProps } from './PositionBar';
export { TargetCard, type TargetCardProps } from './TargetCard';
