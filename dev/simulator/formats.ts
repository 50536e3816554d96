import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { EventKind } from '@/types/api';

interface Report {
  hardwareId: string;
  at: Date;
  batteryPct?: number;
}

export interface SimulatedEvent extends Report {
  kind: EventKind;
}

interface GatewayRequest {
  path: string;
  body: unknown;
}

type TrapLevel = 'normal' | 'trapped';

/** The decoded fields of a Xignal trap. */
const buildDecodedFields = (trapState?: TrapLevel) => ({
  trapState,
  battVoltage: 3.1,
});

export function buildThingsStackUplink(
  { hardwareId, at, batteryPct }: Report,
  level?: TrapLevel
) {
  return {
    end_device_ids: {
      device_id: `eui-${hardwareId.toLowerCase()}`,
      dev_eui: hardwareId.toUpperCase(),
    },
    received_at: at,
    uplink_message: {
      f_port: 1,
      decoded_payload: level && buildDecodedFields(level),
      last_battery_percentage:
        batteryPct === undefined ? undefined : { value: batteryPct },
    },
  };
}

/**
 * LoRaWAN traps report a level, and only a change counts. An activation is
 * therefore two uplinks, "normal" and then "trapped"; other kinds carry no level.
 */
function listUplinks(event: SimulatedEvent): [Report, TrapLevel?][] {
  if (event.kind !== 'activation') return [[event]];
  return [
    [{ ...event, at: subMilliseconds(event.at, 1) }, 'normal'],
    [event, 'trapped'],
  ];
}

function buildGenericRequests({
  at,
  ...fields
}: SimulatedEvent): GatewayRequest[] {
  return [{ path: '/gateway/events', body: { ...fields, deviceTime: at } }];
}

function buildThingsStackRequests(event: SimulatedEvent): GatewayRequest[] {
  return listUplinks(event).map(([report, level]) => ({
    path: '/gateway/things-stack',
    body: buildThingsStackUplink(report, level),
  }));
}

function buildChirpStackRequests(event: SimulatedEvent): GatewayRequest[] {
  const deviceInfo = { devEui: event.hardwareId.toLowerCase() };
  const uplinks = listUplinks(event).map(([{ at }, level]) => ({
    path: '/gateway/chirpstack?event=up',
    body: {
      deviceInfo,
      time: at,
      fPort: 1,
      object: level && buildDecodedFields(level),
    },
  }));
  if (event.batteryPct === undefined) return uplinks;
  const status = {
    path: '/gateway/chirpstack?event=status',
    body: { deviceInfo, time: event.at, batteryLevel: event.batteryPct },
  };
  return event.kind === 'battery' ? [status] : [...uplinks, status];
}

export const REQUEST_BUILDERS = {
  generic: buildGenericRequests,
  'things-stack': buildThingsStackRequests,
  chirpstack: buildChirpStackRequests,
};
