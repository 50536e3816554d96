import { useSession } from '@/hooks/auth/useSession';

import { usePushStatus } from './usePushStatus';

/** Whether an alert reaches the user while the app is closed. */
export function useDeliveryCoverage() {
  const { user } = useSession();
  const { status } = usePushStatus();
  const pushProblem =
    status === 'active' || status === 'checking' ? null : status;
  return { pushProblem, isCovered: user.emailAlerts || pushProblem === null };
}
