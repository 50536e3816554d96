import { useAdapters } from '@/contexts/AdaptersContext';
import { useToast } from '@/contexts/ToastContext';
import { useSession } from '@/hooks/auth/useSession';
import { useAction } from '@/hooks/forms/useAction';
import { sendTestAlert } from '@/services/user.service';
import { joinParts } from '@/utils/formatText';

import { usePushStatus } from './usePushStatus';

export function useTestAlert() {
  const { pushSender } = useAdapters();
  const showToast = useToast();
  const { user } = useSession();
  const { usesLocalNotifications } = usePushStatus();
  const { runAction, isRunning } = useAction();

  async function sendAndReport() {
    const { emailQueued, pushQueued } = await sendTestAlert();
    if (usesLocalNotifications) {
      await pushSender.showLocalNotification({
        title: 'Test alert',
        body: 'Alerts look like this, but only while Trapward is open.',
        data: { kind: 'test' },
      });
    }
    const channels = joinParts(
      [pushQueued && 'by push', emailQueued && `to ${user.alertEmail}`],
      ' and '
    );
    showToast(
      channels
        ? { message: `Test alert on its way ${channels}` }
        : {
            message:
              'Nothing reaches you while the app is closed. Turn on e-mail alerts.',
            tone: 'warning',
          }
    );
  }

  return { sendTest: () => runAction(sendAndReport), isSending: isRunning };
}
