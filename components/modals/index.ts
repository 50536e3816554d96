export { ActionSheet, type SheetAction } from './ActionSheet';
export { BottomSheet } from './BottomSheet';
export { OptionSheet, type SheetOption } from './OptionSheet';
