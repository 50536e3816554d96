import { parseArgs } from 'node:util';
import { z } from 'zod';

export const USAGE = `Usage: npm run simulate -- [activation|heartbeat|battery] [options]

  --format       generic (default), things-stack or chirpstack
  --trap         label of a demo trap (default T-02; X-01 for LoRaWAN formats)
  --hardware-id  any hardware ID, in place of --trap
  --battery      battery percentage (default 12 for a battery event)
  --url          server address (default: the server of npm run dev)
  --key          gateway key (default: the demo company's)`;

const DEFAULT_BATTERY_PCT = 12;

const keywordSchema = z.string().trim().toLowerCase();
const optionsSchema = z.object({
  kind: keywordSchema
    .pipe(z.enum(['activation', 'heartbeat', 'battery']))
    .default('activation'),
  format: keywordSchema
    .pipe(z.enum(['generic', 'things-stack', 'chirpstack']))
    .default('generic'),
  trap: z.string().trim().toUpperCase().optional(),
  'hardware-id': z.string().trim().min(1).optional(),
  battery: z
    .string()
    .trim()
    .min(1)
    .pipe(z.coerce.number<string>().min(0).max(100))
    .optional(),
  url: z.url().optional(),
  key: z.string().trim().optional(),
  help: z.boolean().optional(),
});

export function parseSimulatorOptions(commandArguments: string[]) {
  const { values, positionals } = parseArgs({
    args: commandArguments,
    allowPositionals: true,
    options: {
      format: { type: 'string' },
      trap: { type: 'string' },
      'hardware-id': { type: 'string' },
      battery: { type: 'string' },
      url: { type: 'string' },
      key: { type: 'string' },
      help: { type: 'boolean' },
    },
  });
  if (positionals.length > 1) {
    throw new Error(`Unexpected argument "${positionals[1]}".\n\n${USAGE}`);
  }
  const result = optionsSchema.safeParse({ ...values, kind: positionals[0] });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n\n${USAGE}`);
  }

  const { kind, format, trap, battery, url, key, help } = result.data;
  return {
    kind,
    format,
    // Only X-01's type has an uplink mapping, which the LoRaWAN formats need.
    trapLabel: trap ?? (format === 'generic' ? 'T-02' : 'X-01'),
    hardwareId: result.data['hardware-id'],
    batteryPct:
      battery ?? (kind === 'battery' ? DEFAULT_BATTERY_PCT : undefined),
    url: url?.replace(/\/+$/, ''),
    key,
    help,
  };
}
