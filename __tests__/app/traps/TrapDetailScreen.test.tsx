import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { addTechnician } from '@/dev/backend/teamAccounts';
import type { Trap } from '@/types/api';

import { setUpBackend } from '../../support/backend';
import { expectLogTitles } from '../../support/logSteps';
import { renderApp } from '../../support/renderApp';
import {
  openTrap,
  selectTrapAction,
  signUpWithCustomer,
} from '../../support/trapSteps';
import { fillField, pressButton } from '../../support/userActions';
import { toggleCheckbox } from '../../support/visitSteps';

const backend = setUpBackend();

async function renderTrapDetail(fields?: {
  hardwareId?: null;
  typeName?: string;
}) {
  const { account, customerId } = await signUpWithCustomer(backend);
  const trap = await account.createTrap({ customerId, ...fields });
  const app = await renderApp(backend, { account });
  await openTrap();
  await screen.findByLabelText('0 activations');
  return { account, app, trap };
}

async function renderActivatedTrap() {
  const { account, trap } = await renderTrapDetail();
  await account.postEvent({ hardwareId: trap.hardwareId });
  await screen.findByLabelText('1 activation');
}

async function postDecodedUplink(account: Account, trap: Trap) {
  const gateway = await account.getGatewayClient();
  await gateway.post('/gateway/chirpstack?event=up', {
    deviceInfo: { devEui: trap.hardwareId },
    time: new Date().toISOString(),
    object: { trapState: 'normal' },
  });
}

it('says that a trap which never reported is waiting for its first signal', async () => {
  await renderTrapDetail();

  expect(screen.getByText('Waiting for first signal')).toBeOnTheScreen();
});

it('shows visits instead of device readings for a manual trap', async () => {
  await renderTrapDetail({ hardwareId: null });

  expect(screen.getByLabelText('Last visit, None yet')).toBeOnTheScreen();
  expect(screen.queryByText('Last heartbeat')).not.toBeOnTheScreen();
});

it('shows the inspection date of a connected trap whose type has an interval', async () => {
  await renderTrapDetail({ typeName: 'Bait station' });

  expect(screen.getByLabelText(/^Inspect by, /)).toBeOnTheScreen();
});

it('warns of a low battery', async () => {
  const { account, trap } = await renderTrapDetail();

  await account.postEvent({ ...trap, kind: 'battery', batteryPct: 15 });

  expect(await screen.findByLabelText('Battery, 15%, Low')).toBeOnTheScreen();
});

it('adds a live activation to the current week of the chart', async () => {
  await renderActivatedTrap();

  expect(await screen.findByText('This week: 1')).toBeOnTheScreen();
});

it('still needs emptying after its alert is confirmed', async () => {
  await renderActivatedTrap();

  await pressButton(/^Confirm alert/);

  expect(await screen.findByText('Alert confirmed')).toBeOnTheScreen();
  expect(screen.getByText('Needs emptying')).toBeOnTheScreen();
});

it('requires a reason to reset the counter', async () => {
  await renderActivatedTrap();

  await selectTrapAction('Reset counter');
  await pressButton('Reset to 0');

  expect(await screen.findByText(/^Enter a reason/)).toBeOnTheScreen();
});

it('resets the counter and lists the reason in the history', async () => {
  await renderActivatedTrap();

  await selectTrapAction('Reset counter');
  await fillField('Reason', 'New contract year');
  await pressButton('Reset to 0');

  expect(await screen.findByLabelText('0 activations')).toBeOnTheScreen();
  expect(await screen.findByText(/New contract year/)).toBeOnTheScreen();
});

it('lists a visit that is waiting in the outbox', async () => {
  const { app } = await renderTrapDetail();
  app.device.setOnline(false);

  await pressButton('Register service');
  await toggleCheckbox('Inspection');
  await fillField('Note', 'Gap sealed');
  await pressButton(/^Save visit/);

  expect(
    await screen.findByRole('button', { name: /^Visit .*Waiting.*Gap sealed/s })
  ).toBeOnTheScreen();
});

it('says that activations cannot be detected without an uplink mapping', async () => {
  const { account, trap } = await renderTrapDetail();

  await postDecodedUplink(account, trap);

  expect(
    await screen.findByText('Activations cannot be detected')
  ).toBeOnTheScreen();
  expect(screen.getByText('Set up detection')).toBeOnTheScreen();
  expect(screen.getByText('Not detecting')).toBeOnTheScreen();
});

it('leaves the detection fix to the owner', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  await postDecodedUplink(account, await account.createTrap({ customerId }));
  await renderApp(backend, { account: await addTechnician(backend, account) });

  await openTrap();

  expect(await screen.findByText(/Ask the account owner/)).toBeOnTheScreen();
  expect(screen.queryByText('Set up detection')).not.toBeOnTheScreen();
});

it('loads older history when the list reaches its end', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { hardwareId } = await account.createTrap({ customerId });
  const gateway = await account.getGatewayClient();
  const deviceTime = Math.ceil(Date.now() / 1000);
  await gateway.post(
    '/gateway/events',
    Array.from({ length: 60 }, (_, index) => ({
      hardwareId,
      kind: 'activation',
      deviceTime: deviceTime + index,
    }))
  );
  await renderApp(backend, { account });
  await openTrap();
  await screen.findByText('Counter 60');

  fireEvent.scroll(screen.getByText('History'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 1500 },
      contentSize: { width: 390, height: 6500 },
      layoutMeasurement: { width: 390, height: 5000 },
    },
  });

  expect(await screen.findByText('Added')).toBeOnTheScreen();
});

it('shows the payload of a raw event', async () => {
  const { account, trap } = await renderTrapDetail();
  const gateway = await account.getGatewayClient();
  await gateway.post('/gateway/events', {
    hardwareId: trap.hardwareId,
    kind: 'heartbeat',
    deviceTime: new Date().toISOString(),
    payload: { rssi: -97 },
  });

  await pressButton(/^Device events/);
  await pressButton(/^Heartbeat/);

  expect(await screen.findByText(/"rssi": -97/)).toBeOnTheScreen();
});

it('deletes the trap after confirmation and returns to its customer', async () => {
  const { account } = await renderTrapDetail();

  await selectTrapAction('Delete trap');
  await pressButton('Delete');

  expect(await screen.findByText('No traps yet')).toBeOnTheScreen();
  expect(await account.api.listAll('/traps')).toEqual([]);
});

it('says so when the trap is deleted meanwhile', async () => {
  const { account, trap } = await renderTrapDetail();

  await account.api.delete(`/traps/${trap.id}`);

  expect(await screen.findByText('This trap was deleted')).toBeOnTheScreen();
});

it('opens only the log of a deleted trap', async () => {
  const { account, trap } = await renderTrapDetail();
  await account.createTrap({ customerId: trap.customerId, label: 'T-02' });
  await account.api.delete(`/traps/${trap.id}`);

  await pressButton('Open its log');

  await expectLogTitles(['T-01 deleted', 'T-01 added']);
});
