import type { PushProblem } from '@/utils/push/pushStatus';

export const pushProblemTexts: Record<PushProblem, string> = {
  noRelay: 'This server cannot send push, so a closed app gets none.',
  disabled: 'Push is turned off, so a closed app gets none.',
  permissionNeeded:
    'Allow notifications to hear at once when a trap is activated or loses signal.',
  permissionDenied:
    'Notifications are blocked in your phone’s settings, so a closed app gets no push.',
  unregistered:
    'This phone could not be registered for push, so a closed app gets none.',
};
