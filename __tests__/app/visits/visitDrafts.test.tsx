import { fireEvent, screen } from '@testing-library/react-native';

import { setUpBackend } from '../../support/backend';
import { waitUntilStored } from '../../support/offlineSteps';
import { renderApp } from '../../support/renderApp';
import { openCustomer, signUpWithTrap } from '../../support/trapSteps';
import { fillField, openTab, pressButton } from '../../support/userActions';
import {
  saveVisit,
  toggleCheckbox,
  waitForVisit,
} from '../../support/visitSteps';

const backend = setUpBackend();

async function startDraft() {
  const { account, trap } = await signUpWithTrap(backend);
  const app = await renderApp(backend, { account });
  await openCustomer();
  await pressButton('New visit');
  await toggleCheckbox('T-01');
  await toggleCheckbox('Bait changed');
  await fillField('Bait product', 'Wax block');
  await waitUntilStored(app.device, 'Wax block');
  return { account, app, trap };
}

async function leaveAsDraft() {
  await pressButton('Back');
  await pressButton('Leave as draft');
}

it('restores traps, work and visit time after a restart', async () => {
  const { account, app } = await startDraft();
  const restartedAt = Date.now();
  app.unmount();
  await renderApp(backend, { device: app.device });

  await openCustomer();
  await pressButton('New visit');
  await screen.findByText('Continuing your draft');
  const visit = await saveVisit(account);

  expect(visit.traps).toMatchObject([
    { trapLabel: 'T-01', actions: ['bait_changed'], baitProduct: 'Wax block' },
  ]);
  expect(Date.parse(visit.at)).toBeLessThan(restartedAt);
});

it('lists a draft in the visit history', async () => {
  await startDraft();

  await leaveAsDraft();
  await openTab('Visits');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

it('leaves no draft behind after a save', async () => {
  const { account } = await startDraft();
  await fillField('Note', 'Typed just before saving');

  await saveVisit(account);
  await openTab('Visits');

  await screen.findByText('“Typed just before saving”');
  expect(screen.queryByText('Draft')).not.toBeOnTheScreen();
});

it('leaves no draft behind after a discard', async () => {
  await startDraft();

  await pressButton('Discard draft');
  await pressButton('Discard');
  await screen.findByText('Traps · 0 of 1');
  await pressButton('Back');
  await openTab('Visits');

  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

it('keeps the work on a trap that is deleted in the meantime', async () => {
  const { account, trap } = await startDraft();

  await account.api.delete(`/traps/${trap.id}`);
  await screen.findByText('No longer at this customer');

  expect((await saveVisit(account)).trapIds).toEqual([trap.id]);
});

it('returns to the open form when a second one is requested', async () => {
  const { account, trap } = await startDraft();
  await account.postEvent({ hardwareId: trap.hardwareId });

  await pressButton(/was activated/);
  await pressButton('Register service');

  expect(await screen.findByDisplayValue('Wax block')).toBeOnTheScreen();
  expect(screen.queryByText('Continuing your draft')).not.toBeOnTheScreen();
});

it('closes only the form after a double tap on Save', async () => {
  const { account } = await startDraft();
  const saveButton = screen.getByRole('button', { name: /^Save visit/ });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await waitForVisit(account);
  expect(
    await screen.findByRole('button', { name: 'Customer actions' })
  ).toBeOnTheScreen();
});
