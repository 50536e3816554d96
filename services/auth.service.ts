import type {
  CodeVerification,
  LoginRequest,
  Session,
  SignupRequest,
} from '@/types/api';

import { sendRequest } from './httpClient';

export function signUp(request: SignupRequest): Promise<Session> {
  return sendRequest('POST', '/auth/signup', { data: request });
}

export function signInWithPassword(request: LoginRequest): Promise<Session> {
  return sendRequest('POST', '/auth/login', { data: request });
}

export function requestCode(email: string): Promise<void> {
  return sendRequest('POST', '/auth/code/request', { data: { email } });
}

export function verifyCode(
  email: string,
  code: string
): Promise<CodeVerification> {
  return sendRequest('POST', '/auth/code/verify', { data: { email, code } });
}

export function revokeSession(token: string): Promise<void> {
  return sendRequest('POST', '/auth/logout', { token });
}
