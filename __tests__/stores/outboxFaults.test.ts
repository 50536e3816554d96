import { waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { outboxEvents } from '@/stores/outboxSender';
import {
  enqueueConfirmations,
  enqueueVisit,
  outboxStore,
} from '@/stores/outboxStore';
import { customersStore } from '@/stores/resourceStores';
import { sessionStore } from '@/stores/sessionStore';
import { synchronizeNow } from '@/stores/synchronizer';
import type { Visit } from '@/types/api';

import { setUpBackend } from '../support/backend';
import {
  FAULT_NAMES,
  startFaultyDevice,
  type FaultyDevice,
} from '../support/faultyDevice';
import { activateNewTrap, listOpenAlerts } from '../support/offlineSteps';
import { buildVisitRequest } from '../support/records';

const backend = setUpBackend();
let account: Account;
let customerId: string;
let device: FaultyDevice;

beforeEach(async () => {
  account = await backend.signUp();
  customerId = (await account.createCustomer()).id;
  device = await startFaultyDevice(backend.url, account);
});

afterEach(() => device.stop());

const listServerVisits = () => account.api.listAll<Visit>('/visits');

async function enqueueVisitUntilSignedOut() {
  device.injectFaults(['expired session']);
  await enqueueVisit(buildVisitRequest({ customerId }));
  await waitFor(() => expect(sessionStore.getState().status).toBe('signedOut'));
}

it.each(FAULT_NAMES)('stores exactly one visit after: %s', async faultName => {
  const request = buildVisitRequest({ customerId });
  device.injectFaults([faultName]);

  await enqueueVisit(request);
  await device.drainOutbox();

  expect(device.remainingFaults).toEqual([]);
  expect(outboxStore.getState().values).toEqual([]);
  expect(await listServerVisits()).toMatchObject([
    { clientId: request.clientId, note: request.note },
  ]);
});

it('reports a confirmation as its own after the first response was lost', async () => {
  await activateNewTrap(account, customerId);
  const outcomes: string[] = [];
  const unsubscribe = outboxEvents.subscribe(({ result }) =>
    outcomes.push(result.outcome)
  );
  device.injectFaults(['response lost after the commit']);

  await enqueueConfirmations(await listOpenAlerts(account));
  await device.drainOutbox();
  unsubscribe();

  expect(outcomes).toEqual(['confirmed']);
});

it('keeps a rejected visit and sends the next one', async () => {
  const rejectedRequest = buildVisitRequest({
    customerId,
    at: '2099-01-01T00:00:00Z',
  });
  const validRequest = buildVisitRequest({ customerId });

  await enqueueVisit(rejectedRequest);
  await enqueueVisit(validRequest);
  await device.drainOutbox();

  expect(await listServerVisits()).toMatchObject([
    { clientId: validRequest.clientId },
  ]);
  expect(outboxStore.getState().values).toMatchObject([
    {
      status: 'rejected',
      request: rejectedRequest,
      rejectionReason: 'Visit time: This time is in the future.',
    },
  ]);
});

it('reports the unsent count when the session expires', async () => {
  await enqueueVisitUntilSignedOut();

  expect(sessionStore.getState().expiry).toEqual({
    email: account.email,
    unsentCount: 1,
  });
});

it('neither shows nor sends the data of the previous user', async () => {
  await enqueueVisitUntilSignedOut();

  await device.signIn(await backend.signUp());
  const customersAtSignIn = customersStore.getState().items;
  await synchronizeNow();

  expect(customersAtSignIn).toEqual([]);
  expect(outboxStore.getState().values).toEqual([]);
  expect(await listServerVisits()).toEqual([]);
});
