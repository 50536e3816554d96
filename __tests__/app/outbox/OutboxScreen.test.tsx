import { screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import type { OutboxItem } from '@/services/outbox/outboxFormat';
import { getUserKeyPrefix } from '@/services/storage/storageKeys';
import type { Visit } from '@/types/api';

import { setUpBackend } from '../../support/backend';
import { createDevice } from '../../support/device';
import {
  getDeviceStorage,
  openVisitForm,
  saveVisitNote,
  waitUntilStored,
} from '../../support/offlineSteps';
import { buildVisitRequest } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const backend = setUpBackend();
let account: Account;
let customerId: string;

beforeEach(async () => {
  account = await backend.signUp();
  customerId = (await account.createCustomer()).id;
});

async function expectServerNotes(expectedNotes: string[]) {
  await waitFor(async () => {
    const visits = await account.api.listAll<Visit>('/visits');
    expect(visits.map(visit => visit.note)).toEqual(expectedNotes);
  });
}

async function openOutboxWithRecord(id: string, text: string) {
  const device = await createDevice(backend.url);
  await getDeviceStorage(device).setItem(
    `${getUserKeyPrefix(account.session.user.id)}outbox:${id}`,
    text
  );
  await renderApp(backend, { account, device });
  await pressButton(/1 not sent$/);
}

/** The server refuses the note, which holds U+0000. */
function openOutboxWithRejectedVisit() {
  const request = buildVisitRequest({ customerId, note: 'Gap\u0000 sealed' });
  const value: OutboxItem = {
    kind: 'visit',
    id: request.clientId,
    sequence: 1,
    createdAt: request.at,
    status: 'pending',
    rejectionReason: null,
    customerName: 'Harbour Bakery',
    trapLabels: {},
    request,
  };
  return openOutboxWithRecord(value.id, JSON.stringify({ version: 1, value }));
}

async function renderVisitForm() {
  const { device } = await renderApp(backend, { account });
  await openVisitForm();
  await waitUntilStored(device, 'Harbour Bakery');
  return device;
}

it('shows the text of a rejected visit and the reason', async () => {
  await openOutboxWithRejectedVisit();

  expect(await screen.findByText('Gap\u0000 sealed')).toBeOnTheScreen();
  expect(screen.getByText('Note: This is not valid.')).toBeOnTheScreen();
});

it('sends a rejected visit after it is edited', async () => {
  await openOutboxWithRejectedVisit();

  await pressButton(/^Edit/);
  await saveVisitNote('Gap sealed');

  await expectServerNotes(['Gap sealed']);
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('discards a rejected visit after a confirmation', async () => {
  await openOutboxWithRejectedVisit();

  await pressButton(/^Discard:/);
  await screen.findByText('Discard this visit?');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('shows the text of an unreadable item', async () => {
  await openOutboxWithRecord('a', '{"note":"Gap seal');

  expect(await screen.findByText('{"note":"Gap seal')).toBeOnTheScreen();
});

it('sends a deferred visit only when it is retried', async () => {
  const device = await renderVisitForm();
  device.setOnline(false);
  await saveVisitNote('Gap sealed');
  await pressButton(/1 waiting$/);
  await pressButton(/^Set aside/);
  await screen.findByText('Not sent · 1');
  device.setOnline(true);
  await waitFor(() =>
    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen()
  );
  await expectServerNotes([]);

  await pressButton(/^Retry/);

  await expectServerNotes(['Gap sealed']);
});

it('keeps the form and says so when the queue cannot be written', async () => {
  const device = await renderVisitForm();
  jest
    .mocked(getDeviceStorage(device).multiSet)
    .mockRejectedValue(new Error('database or disk is full'));

  await saveVisitNote('Gap sealed');

  expect(
    await screen.findAllByText(/^Could not save on this phone/)
  ).not.toEqual([]);
  expect(screen.getByDisplayValue('Gap sealed')).toBeOnTheScreen();
});

it('restores a half-written visit after the app is killed', async () => {
  const device = await renderVisitForm();
  await fillField('Note', 'Gap by the');
  await waitUntilStored(device, 'Gap by the');
  screen.unmount();

  await renderApp(backend, { device });
  await openVisitForm();

  expect(await screen.findByDisplayValue('Gap by the')).toBeOnTheScreen();
});
