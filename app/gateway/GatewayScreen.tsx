import { useEffect } from 'react';

import {
  PendingContent,
  Screen,
  ScrollContent,
  StackHeader,
} from '@/components/layout';
import { useGatewayStatus } from '@/hooks/gateway/useGatewayStatus';

import { GatewayDetails } from './GatewayDetails';

export function GatewayScreen() {
  const { gateway, error, refresh } = useGatewayStatus();
  // Heartbeats move the time of the last event without a live update.
  useEffect(() => void refresh(), [refresh]);

  return (
    <Screen
      header={
        <StackHeader title="Trap gateway" subtitle="Where your traps report" />
      }
    >
      {gateway ? (
        <ScrollContent onRefresh={refresh}>
          <GatewayDetails gateway={gateway} />
        </ScrollContent>
      ) : (
        <PendingContent subject="the gateway" error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
