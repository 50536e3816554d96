import { screen } from '@testing-library/react-native';

import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { openCustomer, signUpWithCustomer } from '../../support/trapSteps';
import { fillField, pressButton } from '../../support/userActions';

const backend = setUpBackend();

/** The customer already has the trap G-05. */
async function openBatchForm() {
  const { account, customerId } = await signUpWithCustomer(backend);
  await account.createTrap({ customerId, label: 'G-05' });
  await renderApp(backend, { account });
  await openCustomer();
  await pressButton('Add several');
  return account;
}

it('previews and creates T-01 to T-40', async () => {
  await openBatchForm();

  await fillField('First label', 'T-01');
  await fillField('Number of traps', '40');
  await screen.findByText('T-01 to T-40');
  await pressButton('Add 40 traps');

  expect(await screen.findByText('41 traps')).toBeOnTheScreen();
});

it('creates nothing when one label of the series is taken', async () => {
  const account = await openBatchForm();

  await fillField('First label', 'g-01');
  await screen.findByText('g-01 to g-10');
  await pressButton('Add 10 traps');

  expect(await screen.findByText('g-05 is already in use.')).toBeOnTheScreen();
  expect(await account.api.listAll('/traps')).toHaveLength(1);
});

it.each([
  ['First label', 'Cellar', /Include a number/],
  ['Number of traps', '', /Enter the number of traps/],
  ['Number of traps', '201', /from 1 to 200/],
])('refuses %s "%s"', async (label, text, expectedMessage) => {
  await openBatchForm();

  await fillField(label, text);
  await pressButton('Add traps');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
