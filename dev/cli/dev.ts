import { networkInterfaces } from 'node:os';
import concurrently, { type CloseEvent } from 'concurrently';

import { runMain } from './runMain';
import { buildRequiredEnv, startApiServer } from '../backend/apiServer';
import { runCargo } from '../backend/cargo';
import {
  createDatabase,
  getConfiguredDatabaseName,
  hasDatabase,
} from '../backend/database';
import { startMailSink } from '../backend/mailSink';
import { LOOPBACK_HOST } from '../backend/network';
import { ROOT_DIRECTORY } from '../backend/paths';
import { assertPortsAreFree, getPort } from '../backend/ports';
import type { Service } from '../backend/processes';
import { ensureJwtSecret } from '../backend/secrets';
import { loadDemoCompany } from '../demo/loadDemoCompany';
import { DEMO_OWNER, DEMO_TECHNICIAN } from '../demo/logins';
import { startPushRelayFake } from '../pushRelay/pushRelayFake';
import { signInAsDemoOwner, startDemoGateway } from '../simulator/demoGateway';

/** The address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find(address => address?.family === 'IPv4' && !address.internal);
  return process.env.LAN_HOST || lanAddress?.address || LOOPBACK_HOST;
}

function printSummary(rows: Record<string, string>) {
  const lines = Object.entries(rows).map(
    ([name, value]) => `  ${name.padEnd(17)}${value}`
  );
  console.log(
    `\nTrapward is running. Ctrl-C stops everything.\n\n${lines.join('\n')}\n`
  );
}

/** Resolves when Expo exits. `raw` leaves it the terminal, for its QR code. */
async function runExpo(apiUrl: string, lanHost: string) {
  const { result } = concurrently(
    [
      {
        command: `expo start dev --port ${getPort('EXPO_PORT')}`,
        env: { API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
      },
    ],
    { raw: true, cwd: ROOT_DIRECTORY }
  );
  await result.catch(([expo]: CloseEvent[]) => {
    if (!expo?.killed) throw new Error(`Expo exited with ${expo?.exitCode}.`);
  });
}

/** Adds each service to `services` as it starts, so the caller can stop it. */
async function runEnvironment(databaseName: string, services: Service[]) {
  const lanHost = getLanHost();
  const apiPort = getPort('API_PORT');
  const previewOrigins = ['localhost', LOOPBACK_HOST, lanHost].map(
    host => `http://${host}:${getPort('EXPO_PORT')}`
  );

  const mail = await startMailSink({
    smtp: getPort('SMTP_PORT'),
    inbox: getPort('INBOX_PORT'),
  });
  services.push(mail);
  await loadDemoCompany(databaseName, mail);
  const pushRelay = await startPushRelayFake(getPort('PUSH_RELAY_PORT'));
  services.push(pushRelay);
  const server = await startApiServer(apiPort, {
    ...buildRequiredEnv(databaseName, mail.smtpUrl),
    CORS_ALLOWED_ORIGINS: previewOrigins.join(),
    JWT_SECRET: ensureJwtSecret(),
    LISTEN_ADDRESS: `0.0.0.0:${apiPort}`,
    PUSH_RELAY_URL: pushRelay.url,
  });
  services.push(server);

  const demoOwner = await signInAsDemoOwner(server.url);
  if (demoOwner) await startDemoGateway(server.url, demoOwner);

  const apiUrl = `http://${lanHost}:${apiPort}`;
  printSummary({
    'Browser preview': `http://localhost:${getPort('EXPO_PORT')}`,
    Phone: `exp://${lanHost}:${getPort('EXPO_PORT')}`,
    API: apiUrl,
    'Mail inbox': mail.inboxUrl,
    'Push relay fake': pushRelay.url,
    ...(demoOwner
      ? {
          'Owner login': `${DEMO_OWNER.email} / ${DEMO_OWNER.password}`,
          'Technician login': `${DEMO_TECHNICIAN.email} / ${DEMO_TECHNICIAN.password}`,
          'Trigger a trap': 'npm run simulate',
        }
      : { 'Demo login': `not available in the database "${databaseName}"` }),
  });
  await runExpo(apiUrl, lanHost);
}

runMain(async () => {
  const databaseName = getConfiguredDatabaseName();
  await assertPortsAreFree();
  if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);
  await runCargo(['build', '--bins', '--examples']);

  const services: Service[] = [];
  try {
    await runEnvironment(databaseName, services);
  } finally {
    await Promise.all(services.map(service => service.stop()));
  }
});
