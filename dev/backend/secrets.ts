import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const SECRETS_PATH = path.join(ROOT_DIRECTORY, 'dev/.secrets.json');

interface Secrets {
  jwtSecret?: string;
  gatewayKey?: { key: string; createdAt: string | null };
}

export const readSecrets = (): Secrets =>
  existsSync(SECRETS_PATH)
    ? JSON.parse(readFileSync(SECRETS_PATH, 'utf8'))
    : {};

export function updateSecrets(changes: Secrets) {
  const content = JSON.stringify({ ...readSecrets(), ...changes }, null, 2);
  writeFileSync(SECRETS_PATH, content, { mode: 0o600 });
}

/** The secret is stored so that sessions survive a restart. */
export function ensureJwtSecret(): string {
  const jwtSecret = readSecrets().jwtSecret ?? randomBytes(32).toString('hex');
  updateSecrets({ jwtSecret });
  return jwtSecret;
}
