import { getDatabaseUrl } from './database';
import { buildLoopbackUrl, LOOPBACK_HOST } from './network';
import { getCargoBinaryPath } from './paths';
import { startService, type Service } from './processes';

export interface ApiServerOptions {
  databaseName: string;
  port: number;
  jwtSecret: string;
  smtpUrl: string;
  /** Further server variables; `undefined` unsets one. */
  env?: NodeJS.Dict<string>;
}

export interface ApiServer extends Service {
  url: string;
}

export async function startApiServer({
  databaseName,
  port,
  jwtSecret,
  smtpUrl,
  env,
}: ApiServerOptions): Promise<ApiServer> {
  const url = buildLoopbackUrl(port);
  const { stop } = await startService(
    getCargoBinaryPath('trapward-server'),
    [],
    {
      healthUrl: `${url}/health`,
      env: {
        DATABASE_URL: getDatabaseUrl(databaseName),
        JWT_SECRET: jwtSecret,
        LISTEN_ADDRESS: `${LOOPBACK_HOST}:${port}`,
        MAIL_FROM: 'Trapward <alerts@trapward.example>',
        RUST_LOG: process.env.RUST_LOG ?? 'error',
        SMTP_URL: smtpUrl,
        ...env,
      },
    }
  );
  return { url, stop };
}
