import type { GatewayKey, GatewayStatus, Trap } from '@/types/api';

import { signIn, type Account } from '../backend/apiAccount';
import {
  ApiRequestError,
  createApiClient,
  type ApiClient,
} from '../backend/apiClient';
import { readSecrets, updateSecrets } from '../backend/secrets';
import { listReportingTraps, SILENT_TRAP_LABEL } from '../demo/company';
import { DEMO_OWNER } from '../demo/logins';

// A third of the shortest signal timeout that a company can set.
const HEARTBEAT_INTERVAL_MS = 5 * 60_000;

/** Resolves to `undefined` when the database has no demo company. */
export async function signInAsDemoOwner(apiUrl: string) {
  try {
    return await signIn(apiUrl, DEMO_OWNER);
  } catch (error) {
    if (error instanceof ApiRequestError && error.status === 401)
      return undefined;
    throw error;
  }
}

/** A key is shown only once, so one that is not stored here is replaced. */
async function ensureGatewayKey(api: ApiClient): Promise<string> {
  const getKeyCreatedAt = async () =>
    (await api.get<GatewayStatus>('/company/gateway')).keyCreatedAt;

  const { gatewayKey } = readSecrets();
  if (gatewayKey && gatewayKey.createdAt === (await getKeyCreatedAt())) {
    return gatewayKey.key;
  }
  const { key } = await api.post<GatewayKey>('/company/gateway-key');
  updateSecrets({ gatewayKey: { key, createdAt: await getKeyCreatedAt() } });
  return key;
}

/** Skips demo traps that were deleted, which would otherwise be quarantined. */
async function sendHeartbeats(api: ApiClient, gateway: ApiClient) {
  const traps = await api.listAll<Trap>('/traps');
  const hardwareIds = new Set(traps.map(trap => trap.hardwareId));
  const events = listReportingTraps(SILENT_TRAP_LABEL)
    .filter(({ hardwareId }) => hardwareIds.has(hardwareId))
    .map(({ hardwareId }) => ({
      hardwareId,
      kind: 'heartbeat',
      deviceTime: new Date(),
    }));
  if (events.length > 0) await gateway.post('/gateway/events', events);
}

/** Stores the key for `npm run simulate` and keeps the demo traps reporting. */
export async function startDemoGateway(apiUrl: string, { api }: Account) {
  const gateway = createApiClient(apiUrl, await ensureGatewayKey(api));
  const reportHeartbeats = () =>
    sendHeartbeats(api, gateway).catch((error: Error) =>
      console.error(`Demo heartbeats failed: ${error.message}`)
    );

  await reportHeartbeats();
  setInterval(reportHeartbeats, HEARTBEAT_INTERVAL_MS).unref();
}
