import type { GatewayKey, GatewayStatus, QuarantinedDevice } from '@/types/api';

import { sendRequest } from './httpClient';
import { fetchAllPages } from './pagination';

export function fetchGatewayStatus(): Promise<GatewayStatus> {
  return sendRequest('GET', '/company/gateway');
}

export function createGatewayKey(): Promise<GatewayKey> {
  return sendRequest('POST', '/company/gateway-key');
}

export function listQuarantinedDevices(): Promise<QuarantinedDevice[]> {
  return fetchAllPages('/quarantined-devices');
}

export function deleteQuarantinedDevice(hardwareId: string): Promise<void> {
  return sendRequest(
    'DELETE',
    `/quarantined-devices/${encodeURIComponent(hardwareId)}`
  );
}
