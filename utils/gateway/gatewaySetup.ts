export type GatewayNetwork = 'things-stack' | 'chirpstack' | 'events';

interface GatewaySetup {
  label: string;
  steps: string[];
}

const MAPPING_STEP =
  'In Trapward, add each trap with its DevEUI as the hardware ID, and set up activation detection for its trap type.';

/** The keys are the last segment of each network's endpoint. */
export const gatewaySetups: Record<GatewayNetwork, GatewaySetup> = {
  'things-stack': {
    label: 'Things Stack',
    steps: [
      'In your application, open Webhooks and add a custom webhook in JSON format.',
      'Paste the address as the Base URL, and add the header.',
      'Enable “Uplink message” and “Join accept”. Leave their paths and the event data filter empty.',
      MAPPING_STEP,
    ],
  },
  chirpstack: {
    label: 'ChirpStack',
    steps: [
      'In your application, open Integrations and add HTTP with JSON as the payload encoding.',
      'Paste the address as the event endpoint URL, and add the header.',
      'Give the traps’ device profile a codec, so that their reports arrive decoded.',
      MAPPING_STEP,
    ],
  },
  events: {
    label: 'Webhook',
    steps: [
      'Have your traps’ cloud POST each event as JSON to the address, with the header.',
      'Send hardwareId, kind (activation, heartbeat or battery) and deviceTime. batteryPct is optional.',
      'In Trapward, add each trap with the same hardware ID.',
    ],
  },
};

export function formatAuthorization(key: string | null): string {
  return `Bearer ${key ?? 'YOUR_KEY'}`;
}

/** The example is a heartbeat from an unused ID, so that trying it records no false catch. */
export function formatExampleRequest(
  address: string,
  key: string | null,
  now: Date
): string {
  const event = {
    hardwareId: 'TEST-01',
    kind: 'heartbeat',
    deviceTime: now.toISOString().replace(/\.\d+/, ''),
  };
  return [
    `curl ${address}`,
    `-H 'Authorization: ${formatAuthorization(key)}'`,
    "-H 'Content-Type: application/json'",
    `-d '${JSON.stringify(event)}'`,
  ].join(' \\\n  ');
}
