import type { PushState } from '@/stores/pushStore';
import type { Profile } from '@/stores/sessionStore';

/** Why a closed app on this phone gets no push. */
export type PushProblem =
  | 'disabled'
  | 'noRelay'
  | 'permissionNeeded'
  | 'permissionDenied'
  | 'unregistered';

export type PushStatus = 'active' | 'checking' | PushProblem;

export function getPushStatus(
  { user, company }: Profile,
  { permission, deviceToken, isRegistrationSettled }: PushState
): PushStatus {
  // It comes first, because nothing that the user does on the phone can fix it.
  if (!company.pushRelayConfigured) return 'noRelay';
  if (!user.pushEnabled) return 'disabled';
  if (permission === null) return 'checking';
  if (permission === 'requestable') return 'permissionNeeded';
  if (permission === 'denied') return 'permissionDenied';
  if (deviceToken && user.pushTokens.includes(deviceToken)) return 'active';
  return isRegistrationSettled ? 'unregistered' : 'checking';
}

/** True only when no remote push can reach this phone, so that no alert is raised twice. */
export function needsLocalNotifications(
  profile: Profile,
  state: PushState
): boolean {
  const status = getPushStatus(profile, state);
  return (
    profile.user.pushEnabled &&
    state.permission === 'granted' &&
    (status === 'noRelay' || status === 'unregistered')
  );
}
