import { useState } from 'react';

import { ListGroup, SectionHeader, SegmentedControl } from '@/components/ui';
import { getAppConfig } from '@/config/appConfig';
import {
  formatAuthorization,
  formatExampleRequest,
  gatewaySetups,
  type GatewayNetwork,
} from '@/utils/gateway/gatewaySetup';

import { CopyRow } from './CopyRow';
import { SetupSteps } from './SetupSteps';

interface NetworkSetupProps {
  /** Null unless the key was created just now. */
  gatewayKey: string | null;
  now: Date;
}

const segments = (Object.keys(gatewaySetups) as GatewayNetwork[]).map(
  value => ({ value, label: gatewaySetups[value].label })
);

export function NetworkSetup({ gatewayKey, now }: NetworkSetupProps) {
  const [network, setNetwork] = useState<GatewayNetwork>('things-stack');
  const address = `${getAppConfig().apiUrl}/gateway/${network}`;

  return (
    <>
      <SectionHeader title="Connect your network" />
      <SegmentedControl
        segments={segments}
        selectedValue={network}
        onChange={setNetwork}
      />
      <ListGroup>
        <CopyRow label="Address" value={address} />
        <CopyRow label="Header name" value="Authorization" />
        <CopyRow label="Header value" value={formatAuthorization(gatewayKey)} />
        {network === 'events' && (
          <CopyRow
            label="Example request"
            value={formatExampleRequest(address, gatewayKey, now)}
          />
        )}
      </ListGroup>
      <SetupSteps steps={gatewaySetups[network].steps} />
    </>
  );
}
