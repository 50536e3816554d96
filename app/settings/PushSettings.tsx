import { pushProblemTexts } from '@/components/settings/pushTexts';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { Notice } from '@/components/ui';
import { useDeliveryCoverage } from '@/hooks/push/useDeliveryCoverage';
import { usePushStatus } from '@/hooks/push/usePushStatus';
import { useProfile } from '@/hooks/settings/useProfile';
import type { PushStatus } from '@/utils/push/pushStatus';

import { PushPermissionButton } from './PushPermissionButton';
import { SettingSwitchRow } from './SettingSwitchRow';

const subtitlesByStatus: Record<PushStatus, string> = {
  active: 'Also while the app is closed',
  checking: 'Checking this phone…',
  disabled: 'Off on all your phones',
  noRelay: 'Only while the app is open',
  unregistered: 'Only while the app is open',
  permissionNeeded: 'Not allowed on this phone yet',
  permissionDenied: 'Blocked on this phone',
};

export function PushSettings() {
  const { user, saveUser } = useProfile();
  const { status, permission, requestPermission } = usePushStatus();
  const { isCovered, pushProblem } = useDeliveryCoverage();
  const lacksPermission =
    permission === 'requestable' || permission === 'denied';
  // While the user is not covered, DeliveryCoverageNotice explains `pushProblem`.
  const unexplainedProblem = isCovered ? pushProblem : null;

  async function savePushEnabled(pushEnabled: boolean) {
    await saveUser({ pushEnabled });
    if (pushEnabled && permission === 'requestable') await requestPermission();
  }

  return (
    <>
      <SettingsGroup title="Push">
        <SettingSwitchRow
          title="Push notifications"
          subtitle={subtitlesByStatus[status]}
          icon="phone-portrait-outline"
          value={user.pushEnabled}
          onSave={savePushEnabled}
        />
      </SettingsGroup>
      {user.pushEnabled && unexplainedProblem && (
        <Notice tone="info" message={pushProblemTexts[unexplainedProblem]}>
          {lacksPermission && status !== 'noRelay' && <PushPermissionButton />}
        </Notice>
      )}
      {user.pushEnabled && lacksPermission && status === 'noRelay' && (
        <Notice
          tone="info"
          message="Without permission for notifications, new alerts make no sound. The Alerts list still updates while the app is open."
        >
          <PushPermissionButton />
        </Notice>
      )}
    </>
  );
}
