import { runMain } from './runMain';
import { createApiClient } from '../backend/apiClient';
import { buildLoopbackUrl } from '../backend/network';
import { getPort } from '../backend/ports';
import { readSecrets } from '../backend/secrets';
import { getDemoTrap } from '../demo/company';
import { REQUEST_BUILDERS } from '../simulator/formats';
import { parseSimulatorOptions, USAGE } from '../simulator/options';

function getDemoHardwareId(label: string): string {
  const { hardwareId, type } = getDemoTrap(label);
  if (!hardwareId) {
    throw new Error(
      `${label} (${type.name}) is a manual trap without a hardware ID.`
    );
  }
  return hardwareId;
}

runMain(async () => {
  const options = parseSimulatorOptions(process.argv.slice(2));
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const key = options.key ?? readSecrets().gatewayKey?.key;
  if (!key) {
    throw new Error(
      'No gateway key is stored. Start "npm run dev", or pass --key.'
    );
  }

  const { kind, batteryPct, trapLabel } = options;
  const hardwareId = options.hardwareId ?? getDemoHardwareId(trapLabel);
  const gateway = createApiClient(
    options.url ?? buildLoopbackUrl(getPort('API_PORT')),
    key
  );
  const requests = REQUEST_BUILDERS[options.format]({
    hardwareId,
    kind,
    batteryPct,
    at: new Date(),
  });

  console.log(`Sending ${kind} for ${options.hardwareId ?? trapLabel}`);
  for (const { path, body } of requests) {
    console.log(
      `POST ${path}: ${JSON.stringify(await gateway.post(path, body))}`
    );
  }
});
