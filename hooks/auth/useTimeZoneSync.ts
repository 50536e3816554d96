import { useEffect } from 'react';

import { useConnection } from '@/hooks/data/useConnection';
import { updateCurrentUser } from '@/services/user.service';
import { getDeviceTimeZone } from '@/utils/formatTime';

/** Alert e-mails show times in the zone that the user's phone last reported. */
export function useTimeZoneSync(): void {
  const { isOnline } = useConnection();
  useEffect(() => {
    if (!isOnline) return;
    // A failure leaves the previous zone until the next start or reconnect.
    updateCurrentUser({ timeZone: getDeviceTimeZone() }).catch(() => undefined);
  }, [isOnline]);
}
