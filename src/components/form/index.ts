export { DiscardDialog } from './DiscardDialog';
export { Fieldset } from './Fieldset';
export { FormField } from './FormField';
export { FormSheet } from './FormSheet';
export { GameDayField } from './GameDayField';
export { PickerField } from './PickerField';
export { SegmentedTabs } from './SegmentedTabs';
