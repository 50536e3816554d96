import * as Haptics from 'expo-haptics';

/** For a confirmation or a save. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
