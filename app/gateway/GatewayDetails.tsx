import { useNavigation } from '@react-navigation/native';

import { CopyRow } from '@/components/gateway/CopyRow';
import { GatewayStatusRow } from '@/components/gateway/GatewayStatusRow';
import { NetworkSetup } from '@/components/gateway/NetworkSetup';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
} from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { useGatewayKey } from '@/hooks/gateway/useGatewayKey';
import { useQuarantinedDevices } from '@/hooks/gateway/useQuarantinedDevices';
import { useNow } from '@/hooks/useNow';
import type { GatewayStatus } from '@/types/api';
import { formatCount } from '@/utils/formatText';
import { formatDate, formatTimeAgo } from '@/utils/formatTime';

interface GatewayDetailsProps {
  gateway: GatewayStatus;
}

export function GatewayDetails({ gateway }: GatewayDetailsProps) {
  const navigation = useNavigation();
  const now = useNow();
  const { isOwner } = useSession();
  const { quarantinedDevices } = useQuarantinedDevices();
  const { keyCreatedAt, lastRejection } = gateway;
  const { newKey, createKey, isCreating } = useGatewayKey(
    keyCreatedAt !== null
  );

  return (
    <>
      <ListGroup>
        <GatewayStatusRow gateway={gateway} now={now} />
        {quarantinedDevices.length > 0 && (
          <ListRow
            icon="help-circle-outline"
            tone="warning"
            title={formatCount(quarantinedDevices.length, 'unknown device')}
            subtitle="Reporting, but not counted"
            onPress={() => navigation.navigate('UnknownDevices')}
          />
        )}
      </ListGroup>
      {lastRejection && (
        <Notice
          title={`A request was rejected ${formatTimeAgo(lastRejection.at, now)}`}
          message={`${lastRejection.endpoint}: ${lastRejection.message}`}
        />
      )}

      <SectionHeader title="Key" />
      {newKey && (
        <Notice
          tone="info"
          icon="eye-outline"
          message="Copy the key now. It is not shown again after you leave this screen."
        />
      )}
      <ListGroup>
        {newKey ? (
          <CopyRow label="Gateway key" value={newKey} />
        ) : (
          <ListRow
            icon="key-outline"
            title={
              keyCreatedAt
                ? `Created ${formatDate(keyCreatedAt, now)}`
                : 'No key yet'
            }
            subtitle={
              isOwner
                ? 'A key is shown only once.'
                : 'Only the owner can create or replace the key.'
            }
          />
        )}
      </ListGroup>
      {isOwner && !newKey && (
        <Button
          label={keyCreatedAt ? 'Replace key' : 'Create key'}
          variant={keyCreatedAt ? 'secondary' : 'primary'}
          isLoading={isCreating}
          onPress={createKey}
        />
      )}

      <NetworkSetup gatewayKey={newKey} now={now} />
    </>
  );
}
