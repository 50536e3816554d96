export { ActionSheet, type SheetAction } from './ActionSheet';
export { BottomSheet, SHEET_OPEN_DURATION_MS } from './BottomSheet';
export type { DialogOptions } from './ConfirmDialog';
export { DISCARD_DIALOG } from './discardDialog';
export { FieldSheet } from './FieldSheet';
export { OptionSheet, type SheetOption } from './OptionSheet';
