import type {
  PushTokenRequest,
  SetPasswordRequest,
  TestAlertResult,
  UpdateUserRequest,
  User,
} from '@/types/api';
import { hasRecordId } from '@/utils/json';

import { sendRequest } from './httpClient';

export function fetchCurrentUser(): Promise<User> {
  return sendRequest('GET', '/me', { isExpectedBody: hasRecordId });
}

export function updateCurrentUser(request: UpdateUserRequest): Promise<User> {
  return sendRequest('PATCH', '/me', { data: request });
}

export function setPassword(request: SetPasswordRequest): Promise<User> {
  return sendRequest('PUT', '/me/password', { data: request });
}

export function deleteCurrentUser(): Promise<void> {
  return sendRequest('DELETE', '/me');
}

export function registerPushToken(request: PushTokenRequest): Promise<void> {
  return sendRequest('PUT', '/me/push-token', { data: request });
}

export function sendTestAlert(): Promise<TestAlertResult> {
  return sendRequest('POST', '/me/test-alert');
}
