import { randomUUID } from 'node:crypto';

import type {
  ConsumableKind,
  ConsumableStatus,
  CreateVisitRequest,
  Notification,
  ServiceNeed,
  ServiceNeedKind,
  Trap,
  TrapType,
} from '@/types/api';
import { getOfferedActions } from '@/utils/service/serviceActions';
import type { TrapOption } from '@/utils/visits/visitDraft';

const CREATED_AT = '2027-01-01T00:00:00Z';

/** The trap's ID is its label. */
export function buildTrap(label: string, fields: Partial<Trap> = {}): Trap {
  return {
    id: label,
    companyId: 'company',
    customerId: 'customer',
    siteId: null,
    typeId: 'type',
    label,
    hardwareId: null,
    lat: null,
    lng: null,
    locationNote: null,
    state: 'ok',
    monitoring: 'manual',
    counter: 0,
    counterSince: CREATED_AT,
    batteryPct: null,
    batteryLow: false,
    lastHeartbeatAt: null,
    lastSeenAt: null,
    lastActivationAt: null,
    lastActivationReceivedAt: null,
    signalLostAt: null,
    needsEmptyingSince: null,
    lastVisitAt: null,
    inspectionDueAt: null,
    detectionProblem: null,
    consumables: [],
    serviceNeeds: [],
    deleted: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildTrapType(consumables: TrapType['consumables']): TrapType {
  return {
    id: 'type',
    name: 'Test trap',
    icon: 'other',
    requiresEmptying: true,
    consumables,
    inspectionIntervalDays: null,
    signalTimeoutMin: null,
    uplinkMapping: null,
    archived: false,
  };
}

export function buildNeed(
  kind: ServiceNeedKind,
  fields: Partial<ServiceNeed> = {}
): ServiceNeed {
  return { kind, status: 'due', at: null, ...fields };
}

export function buildConsumable(
  kind: ConsumableKind,
  fields: Partial<ConsumableStatus> = {}
): ConsumableStatus {
  return {
    kind,
    status: 'ok',
    changedAt: null,
    changedByName: null,
    remainingActivations: null,
    dueAt: null,
    estimatedEmptyAt: null,
    remainingPct: null,
    ...fields,
  };
}

export function buildTrapOption(
  label: string,
  kinds: ConsumableKind[],
  fields?: Partial<Trap>
): TrapOption {
  const trapType = buildTrapType(kinds.map(kind => ({ kind })));
  return {
    id: label,
    label,
    trap: buildTrap(label, fields),
    offeredActions: getOfferedActions(trapType),
  };
}

export function buildNotification(id = 'notification'): Notification {
  return {
    id,
    companyId: 'company',
    trapId: 'trap',
    customerId: 'customer',
    kind: 'signal_lost',
    createdAt: '2027-01-08T09:00:00Z',
    occurredAt: '2027-01-08T09:00:00Z',
    trapLabel: 'K-12',
    customerName: 'Quayside Hotel',
    siteName: null,
    locationNote: 'Cellar stairs',
    signalRestoredAt: null,
    confirmedAt: null,
    confirmedBy: null,
    confirmedByName: null,
    emailStatus: 'off',
  };
}

export function buildVisitRequest(
  fields: Partial<CreateVisitRequest> = {}
): CreateVisitRequest {
  return {
    clientId: randomUUID(),
    customerId: randomUUID(),
    at: new Date().toISOString(),
    note: 'Droppings behind the boiler',
    traps: [],
    ...fields,
  };
}
