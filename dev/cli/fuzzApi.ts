import path from 'node:path';

import type { GatewayKey } from '@/types/api';

import { runMain } from './runMain';
import { startMailSink } from '../backend/mailSink';
import { SERVER_DIRECTORY } from '../backend/paths';
import { runCommand } from '../backend/processes';
import { startTestBackend, type TestBackend } from '../backend/testBackend';

/** Creates the credentials and records that server/schemathesis.toml names. */
async function createFuzzEnv(backend: TestBackend) {
  const createToken = async () => (await backend.signUp()).session.token;
  const owner = await backend.signUp();
  const customer = await owner.createCustomer();
  const trap = await owner.createTrap({ customerId: customer.id });
  await owner.postEvent({ hardwareId: trap.hardwareId });
  const gateway = await owner.api.post<GatewayKey>('/company/gateway-key');
  return {
    SESSION_TOKEN: owner.session.token,
    GATEWAY_KEY: gateway.key,
    LOGOUT_TOKEN: await createToken(),
    ACCOUNT_DELETION_TOKEN: await createToken(),
    KEY_REPLACEMENT_TOKEN: await createToken(),
    CUSTOMER_ID: customer.id,
    TRAP_ID: trap.id,
    TYPE_ID: trap.typeId,
  };
}

async function runSchemathesis(backend: TestBackend) {
  await runCommand(
    'schemathesis',
    [
      `--config-file=${path.join(SERVER_DIRECTORY, 'schemathesis.toml')}`,
      'run',
      path.join(SERVER_DIRECTORY, 'openapi.json'),
      `--url=${backend.url}`,
      ...process.argv.slice(2),
    ],
    {
      // Schemathesis writes its caches to the working directory.
      cwd: path.join(SERVER_DIRECTORY, 'target'),
      env: { ...process.env, ...(await createFuzzEnv(backend)) },
    }
  );
}

runMain(async () => {
  const mail = await startMailSink();
  try {
    const backend = await startTestBackend({ mail });
    await runSchemathesis(backend).finally(backend.stop);
  } finally {
    await mail.stop();
  }
});
