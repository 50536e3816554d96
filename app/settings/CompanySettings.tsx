import { useNavigation } from '@react-navigation/native';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ListRow } from '@/components/ui';
import { useGatewayStatus } from '@/hooks/gateway/useGatewayStatus';
import { useQuarantinedDevices } from '@/hooks/gateway/useQuarantinedDevices';
import { useInvites } from '@/hooks/settings/useInvites';
import { useMembers } from '@/hooks/settings/useMembers';
import { useTrapTypes } from '@/hooks/trapTypes/useTrapTypes';
import { useNow } from '@/hooks/useNow';
import type { GatewayStatus } from '@/types/api';
import { formatCount, formatNumber, joinParts } from '@/utils/formatText';
import { formatTimeAgo } from '@/utils/formatTime';

function describeGateway(gateway: GatewayStatus, now: Date): string {
  if (!gateway.keyCreatedAt) return 'Not connected yet';
  return gateway.lastEventAt
    ? `Last event ${formatTimeAgo(gateway.lastEventAt, now)}`
    : 'Waiting for the first event';
}

export function CompanySettings() {
  const navigation = useNavigation();
  const now = useNow();
  const { members } = useMembers();
  const { invites } = useInvites();
  const { trapTypes } = useTrapTypes();
  const { gateway } = useGatewayStatus();
  const { quarantinedDevices: devices } = useQuarantinedDevices();
  const inviteCount = invites.filter(
    ({ status }) => status === 'pending'
  ).length;
  const typeCount = trapTypes.filter(({ archived }) => !archived).length;

  return (
    <SettingsGroup title="Company">
      <ListRow
        title="Team"
        subtitle={joinParts([
          members.length > 0 && formatCount(members.length, 'member'),
          inviteCount > 0 && `${formatNumber(inviteCount)} invited`,
        ])}
        icon="people-outline"
        onPress={() => navigation.navigate('Team')}
      />
      <ListRow
        title="Trap types"
        subtitle={typeCount > 0 ? formatCount(typeCount, 'type') : null}
        icon="cube-outline"
        onPress={() => navigation.navigate('TrapTypes')}
      />
      <ListRow
        title="Trap gateway"
        subtitle={gateway && describeGateway(gateway, now)}
        icon="radio-outline"
        onPress={() => navigation.navigate('Gateway')}
      />
      <ListRow
        title="Unknown devices"
        subtitle={
          devices.length > 0
            ? `${formatCount(devices.length, 'device')} without a trap`
            : null
        }
        icon="help-circle-outline"
        tone={devices.length > 0 ? 'warning' : 'brand'}
        onPress={() => navigation.navigate('UnknownDevices')}
      />
    </SettingsGroup>
  );
}
