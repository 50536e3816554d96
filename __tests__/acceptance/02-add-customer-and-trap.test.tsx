import { screen, within } from '@testing-library/react-native';

import { palettes } from '@/theme';

import { setUpBackend } from '../support/backend';
import { expectLogRow } from '../support/logSteps';
import { renderApp } from '../support/renderApp';
import { openCustomer, selectTrapType } from '../support/trapSteps';
import { fillField, openTab, pressButton } from '../support/userActions';

const backend = setUpBackend();

it('lists a new trap without a position as unplaced, and logs its creation', async () => {
  const account = await backend.signUp();
  await renderApp(backend, { account });
  await openTab('Customers');
  await pressButton('Add customer');
  await fillField('Name', 'Harbour Bakery');
  await pressButton('Save customer');

  await openCustomer();
  await pressButton('Add trap');
  await fillField('Label', 'T-01');
  await fillField('Hardware ID', '70B3D57ED0000001');
  await selectTrapType(await account.findTrapType('Snap trap'));
  await pressButton('Save trap');

  const row = await screen.findByRole('button', { name: /^T-01,.*Not placed/ });
  expect(within(row).getByTestId('pin-unplaced')).toHaveStyle({
    backgroundColor: palettes.light.tones.info.solid,
  });

  await pressButton('Log');
  await expectLogRow(/^T-01 added \| .*70B3D57ED0000001/);
});
