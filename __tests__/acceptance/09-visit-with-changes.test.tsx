import { screen } from '@testing-library/react-native';

import type { LogEntry } from '@/types/api';

import { setUpBackend } from '../support/backend';
import { renderApp } from '../support/renderApp';
import { openCustomer, signUpWithCustomer } from '../support/trapSteps';
import { fillField, openTab, pressButton } from '../support/userActions';
import { saveVisit, toggleCheckbox } from '../support/visitSteps';

const backend = setUpBackend();

it('logs one visit, four service actions and the note', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  await account.createTrap({ customerId, label: 'T-01' });
  await account.createTrap({ customerId, label: 'T-02' });
  await renderApp(backend, { account });

  await openCustomer();
  await pressButton('New visit');
  await toggleCheckbox('T-01');
  await toggleCheckbox('T-02');
  await toggleCheckbox('Bait changed');
  await toggleCheckbox('Battery changed');
  await fillField('Note', 'Entrance gap sealed');
  const visit = await saveVisit(account);

  const entries = await account.api.listAll<LogEntry>('/log');
  const kinds = entries
    .filter(entry => entry.visitId === visit.id)
    .map(entry => entry.kind);
  expect(kinds.sort()).toEqual([
    'note',
    'service',
    'service',
    'service',
    'service',
    'visit',
  ]);

  await pressButton('Back');
  await openTab('Log');
  for (const text of [
    '2 traps serviced',
    'T-01 bait changed',
    'T-01 battery changed',
    'T-02 bait changed',
    'T-02 battery changed',
    '“Entrance gap sealed”',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
