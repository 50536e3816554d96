export { ActionSheet, type SheetAction } from './ActionSheet';
export { BottomSheet, SHEET_OPEN_DURATION_MS } from './BottomSheet';
export { OptionSheet, type SheetOption } from './OptionSheet';
