import { listCustomers } from '@/services/customers.service';
import {
  fetchGatewayStatus,
  listQuarantinedDevices,
} from '@/services/gateway.service';
import { listInvites } from '@/services/invites.service';
import { fetchLogPage } from '@/services/log.service';
import { listMembers } from '@/services/members.service';
import { listOpenNotifications } from '@/services/notifications.service';
import { listSites } from '@/services/sites.service';
import { listTraps } from '@/services/traps.service';
import { listTrapTypes } from '@/services/trapTypes.service';
import { fetchVisitPage, listVisitsByIds } from '@/services/visits.service';
import type {
  Customer,
  GatewayStatus,
  Invite,
  LogEntry,
  Member,
  Notification,
  QuarantinedDevice,
  Site,
  Trap,
  TrapType,
  Visit,
} from '@/types/api';
import { getNaturalSortKey } from '@/utils/naturalOrder';

import { createResourceStore } from './createResourceStore';

const RECENT_VISIT_COUNT = 100;
const RECENT_LOG_ENTRY_COUNT = 200;

function getId(record: { id: string }): string {
  return record.id;
}

function getNameSortKey(record: { name: string }): string {
  return getNaturalSortKey(record.name);
}

function getNewestFirstSortKey(timestamp: string): string {
  return String(Number.MAX_SAFE_INTEGER - Date.parse(timestamp));
}

export const notificationsStore = createResourceStore<Notification>({
  name: 'notifications',
  chunkCount: 8,
  getId,
  getSortKey: notification => getNewestFirstSortKey(notification.createdAt),
  fetchAll: listOpenNotifications,
  fetchByIds: ids => listOpenNotifications({ ids }),
});

export const customersStore = createResourceStore<Customer>({
  name: 'customers',
  chunkCount: 4,
  getId,
  getSortKey: getNameSortKey,
  fetchAll: listCustomers,
  fetchByIds: ids => listCustomers({ ids }),
});

export const sitesStore = createResourceStore<Site>({
  name: 'sites',
  chunkCount: 4,
  getId,
  getSortKey: getNameSortKey,
  fetchAll: listSites,
  fetchByIds: ids => listSites({ ids }),
});

export const trapTypesStore = createResourceStore<TrapType>({
  name: 'trapTypes',
  getId,
  getSortKey: getNameSortKey,
  fetchAll: listTrapTypes,
  fetchByIds: ids => listTrapTypes({ ids }),
});

export const trapsStore = createResourceStore<Trap>({
  name: 'traps',
  chunkCount: 32,
  getId,
  getSortKey: trap => getNaturalSortKey(trap.label),
  fetchAll: listTraps,
  fetchByIds: ids => listTraps({ ids }),
});

export const visitsStore = createResourceStore<Visit>({
  name: 'visits',
  chunkCount: 4,
  maxCount: RECENT_VISIT_COUNT,
  getId,
  getSortKey: visit => getNewestFirstSortKey(visit.at),
  fetchAll: async () =>
    (await fetchVisitPage({ limit: RECENT_VISIT_COUNT })).items,
  fetchByIds: listVisitsByIds,
});

export const logStore = createResourceStore<LogEntry>({
  name: 'log',
  getId,
  // The entries of one visit share their time, and only the server knows their order.
  fetchAll: async () =>
    (await fetchLogPage({ limit: RECENT_LOG_ENTRY_COUNT })).items,
});

export const membersStore = createResourceStore<Member>({
  name: 'members',
  getId,
  getSortKey: getNameSortKey,
  fetchAll: listMembers,
});

export const invitesStore = createResourceStore<Invite>({
  name: 'invites',
  getId,
  getSortKey: invite => getNewestFirstSortKey(invite.createdAt),
  fetchAll: listInvites,
});

/** Holds one record. */
export const gatewayStore = createResourceStore<GatewayStatus>({
  name: 'gateway',
  getId: () => 'status',
  fetchAll: async () => [await fetchGatewayStatus()],
});

export const quarantinedDevicesStore = createResourceStore<QuarantinedDevice>({
  name: 'quarantinedDevices',
  getId: device => device.hardwareId,
  getSortKey: device => getNewestFirstSortKey(device.lastSeenAt),
  fetchAll: listQuarantinedDevices,
});

/** Keyed by the resource names of live updates. */
export const resourceStores = {
  notifications: notificationsStore,
  customers: customersStore,
  sites: sitesStore,
  trapTypes: trapTypesStore,
  traps: trapsStore,
  visits: visitsStore,
  log: logStore,
  members: membersStore,
  invites: invitesStore,
  gateway: gatewayStore,
  quarantinedDevices: quarantinedDevicesStore,
};
