import type { DialogOptions } from './ConfirmDialog';

export const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  icon: 'trash-outline',
  tone: 'danger',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
} as const satisfies DialogOptions;
