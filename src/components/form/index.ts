export { DiscardDialog, type DiscardDialogProps } from './DiscardDialog';
export { FormField, type FormFieldProps } from './FormField';
export { FormSheet, type FormSheetProps } from './FormSheet';
export { GameDayField, type GameDayFieldProps } from './GameDayField';
export { PickerField, type PickerFieldProps } from './PickerField';
export { SegmentedTabs, type SegmentedTabsProps } from './SegmentedTabs';
