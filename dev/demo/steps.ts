import { randomUUID } from 'node:crypto';

import type { EventKind, VisitTrapRequest } from '@/types/api';

import type { DemoTrap } from './company';

export type Actor = 'owner' | 'technician' | 'gateway';

/**
 * One step of a scenario, as server/examples/replay_scenario reads it. A
 * result is stored under `saveAs`, and later steps refer to it with
 * `{{name/key/key}}`. In an array, a key is an index or an element's `name`.
 */
export type Step = { at: Date } & (
  | {
      kind: 'request';
      method: string;
      path: string;
      token?: string;
      body?: unknown;
      saveAs?: string;
    }
  | { kind: 'readCode'; recipient: string; saveAs: string }
  | { kind: 'signalCheck' }
);

interface RequestOptions {
  actor?: Actor;
  body?: unknown;
  saveAs?: string;
}

export interface TrapService extends Omit<VisitTrapRequest, 'trapId'> {
  trap: DemoTrap;
}

const TOKENS: Record<Actor, string> = {
  owner: '{{owner/token}}',
  technician: '{{technician/token}}',
  gateway: '{{gateway/key}}',
};

export const getIdReference = (name: string) => `{{${name}/id}}`;

/** `route` is a method and a path, such as `POST /traps`. */
export function buildRequest(
  at: Date,
  route: string,
  { actor, body, saveAs }: RequestOptions
): Step {
  const [method = '', ...pathParts] = route.split(' ');
  const path = pathParts.join(' ');
  return {
    at,
    kind: 'request',
    method,
    path,
    token: actor && TOKENS[actor],
    body,
    saveAs,
  };
}

export function buildEvents(
  at: Date,
  kind: EventKind,
  devices: { hardwareId: string | null; batteryPct?: number }[]
): Step {
  const body = devices.map(({ hardwareId, batteryPct }) => ({
    hardwareId,
    kind,
    deviceTime: at,
    batteryPct,
  }));
  return buildRequest(at, 'POST /gateway/events', { actor: 'gateway', body });
}

/** Confirms the newest open notification of `trap`. */
export function buildConfirmation(at: Date, actor: Actor, trap: DemoTrap) {
  return [
    buildRequest(
      at,
      `GET /notifications?status=open&trapId=${getIdReference(trap.label)}`,
      { actor, saveAs: 'open' }
    ),
    buildRequest(at, 'POST /notifications/{{open/items/0/id}}/confirm', {
      actor,
      body: { clientId: randomUUID() },
    }),
  ];
}

export function buildVisit(
  at: Date,
  actor: Actor,
  {
    customerName,
    services,
    note,
  }: { customerName: string; services: TrapService[]; note?: string }
): Step {
  const traps = services.map(({ trap, ...service }) => ({
    trapId: getIdReference(trap.label),
    ...service,
  }));
  return buildRequest(at, 'POST /visits', {
    actor,
    body: {
      clientId: randomUUID(),
      customerId: getIdReference(customerName),
      at,
      note,
      traps,
    },
    saveAs: 'visit',
  });
}
