import { screen } from '@testing-library/react-native';

import { setUpBackend } from '../support/backend';
import { activateNewTrap } from '../support/offlineSteps';
import { renderApp } from '../support/renderApp';
import { signUpWithCustomer } from '../support/trapSteps';
import { pressButton } from '../support/userActions';

const backend = setUpBackend();

it('raises the counter once for an activation that is posted twice', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { hardwareId } = await account.createTrap({ customerId });
  await renderApp(backend, { account });
  await screen.findByText('No open alerts');
  const event = { hardwareId, deviceTime: new Date().toISOString() };

  await account.postEvent(event);
  await account.postEvent(event);
  // Once this later alert shows, the app has seen every earlier change.
  await activateNewTrap(account, customerId, 'T-02');
  await screen.findByRole('button', { name: 'Confirm T-02' });

  expect(screen.getAllByRole('button', { name: 'Confirm T-01' })).toHaveLength(
    1
  );
  await pressButton('Open T-01 at Harbour Bakery');
  expect(await screen.findByLabelText(/^1 activation\b/)).toBeOnTheScreen();
});
