import { StyleSheet } from 'react-native';

import { PageHeader, Screen, ScrollContent } from '@/components/layout';
import { MemberRow } from '@/components/settings/MemberRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { AppText, ListGroup, ListRow } from '@/components/ui';
import { getAppConfig } from '@/config/appConfig';
import { useSession } from '@/hooks/auth/useSession';
import { useConnection } from '@/hooks/data/useConnection';
import { useOutboxCounts } from '@/hooks/outbox/useOutboxCounts';
import { useDeliveryCoverage } from '@/hooks/push/useDeliveryCoverage';
import { useAccountActions } from '@/hooks/settings/useAccountActions';
import type { TabScreenProps } from '@/types/navigation';

import { AppearanceRow } from './AppearanceRow';
import { CompanySettings } from './CompanySettings';
import { DeliveryCoverageNotice } from './DeliveryCoverageNotice';

function describeChannels(hasPush: boolean, hasEmail: boolean): string {
  if (hasPush) return hasEmail ? 'Push and e-mail' : 'Push only';
  return hasEmail ? 'E-mail only' : 'Only while the app is open';
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { user, company } = useSession();
  const { synchronizeNow } = useConnection();
  const { pushProblem } = useDeliveryCoverage();
  const { countText: outboxText } = useOutboxCounts();
  const { confirmSignOut, confirmDeletion, isDeleting } = useAccountActions();

  return (
    <Screen header={<PageHeader title="Settings" subtitle={company.name} />}>
      <ScrollContent onRefresh={synchronizeNow}>
        <ListGroup>
          <MemberRow
            member={user}
            onPress={() => navigation.navigate('Profile')}
          />
          <ListRow
            title="Notifications"
            subtitle={describeChannels(pushProblem === null, user.emailAlerts)}
            icon="notifications-outline"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </ListGroup>
        <DeliveryCoverageNotice />
        <CompanySettings />
        <SettingsGroup title="This phone">
          <AppearanceRow />
          <ListRow
            title="Outbox"
            subtitle={outboxText || 'Everything is sent'}
            icon="cloud-upload-outline"
            tone={outboxText ? 'warning' : 'brand'}
            onPress={() => navigation.navigate('Outbox')}
          />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <ListRow
            title="Sign out"
            icon="log-out-outline"
            trailing={null}
            onPress={confirmSignOut}
          />
          <ListRow
            title="Delete account"
            icon="trash-outline"
            tone="danger"
            trailing={null}
            disabled={isDeleting}
            onPress={confirmDeletion}
          />
        </SettingsGroup>
        <AppText variant="detail" color="textTertiary" style={styles.version}>
          Trapward {getAppConfig().version}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
