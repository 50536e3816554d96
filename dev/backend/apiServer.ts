import { randomBytes } from 'node:crypto';

import { getDatabaseUrl } from './database';
import { buildLoopbackUrl, LOOPBACK_HOST } from './network';
import { getCargoBinaryPath } from './paths';
import { startService, type Service } from './processes';

export interface ApiServer extends Service {
  url: string;
}

/** The variables without which the server does not start. */
export const buildRequiredEnv = (databaseName: string, smtpUrl: string) => ({
  DATABASE_URL: getDatabaseUrl(databaseName),
  JWT_SECRET: randomBytes(32).toString('hex'),
  MAIL_FROM: 'Trapward <alerts@trapward.example>',
  SMTP_URL: smtpUrl,
});

export async function startApiServer(
  port: number,
  env: NodeJS.Dict<string>
): Promise<ApiServer> {
  const url = buildLoopbackUrl(port);
  const { stop } = await startService(
    getCargoBinaryPath('trapward-server'),
    [],
    {
      healthUrl: `${url}/health`,
      env: {
        LISTEN_ADDRESS: `${LOOPBACK_HOST}:${port}`,
        RUST_LOG: process.env.RUST_LOG ?? 'error',
        ...env,
      },
    }
  );
  return { url, stop };
}
