import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Without `queue`, VoiceOver drops the message while it reads the control that was just pressed. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: true,
  });
}

/** Makes a screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
