import { pushProblemTexts } from '@/components/settings/pushTexts';
import { Button, Notice } from '@/components/ui';
import { useAction } from '@/hooks/forms/useAction';
import { useDeliveryCoverage } from '@/hooks/push/useDeliveryCoverage';
import { useProfile } from '@/hooks/settings/useProfile';

import { PushPermissionButton } from './PushPermissionButton';

/** Renders nothing while push or e-mail reaches the user with the app closed. */
export function DeliveryCoverageNotice() {
  const { isCovered, pushProblem } = useDeliveryCoverage();
  const { user, saveUser } = useProfile();
  const { runAction, isRunning } = useAction();
  if (isCovered || !pushProblem) return null;

  return (
    <Notice
      icon="notifications-off-outline"
      title="No alerts while the app is closed"
      message={pushProblemTexts[pushProblem]}
    >
      {(pushProblem === 'permissionNeeded' ||
        pushProblem === 'permissionDenied') && <PushPermissionButton />}
      <Button
        label="Turn on e-mail alerts"
        variant="outline"
        icon="mail-outline"
        isLoading={isRunning}
        onPress={() =>
          runAction(
            () => saveUser({ emailAlerts: true }),
            `Alerts now go to ${user.alertEmail}`
          )
        }
      />
    </Notice>
  );
}
