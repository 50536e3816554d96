import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance } from 'react-native';

import { openSetting } from '../support/accountSteps';
import { setUpBackend } from '../support/backend';
import { tapNotification } from '../support/pushEvents';
import { renderApp } from '../support/renderApp';
import { pressButton, selectOption } from '../support/userActions';

const backend = setUpBackend();

it('passes the chosen appearance to native controls', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp(backend, { account: await backend.signUp() });
  await openSetting('Appearance');

  await selectOption('Dark');

  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

it('hides a sheet when a tapped notification covers its screen', async () => {
  const account = await backend.signUp();
  const customer = await account.createCustomer();
  const trap = await account.createTrap({ customerId: customer.id });
  await renderApp(backend, { account });
  await openSetting('Appearance');
  await screen.findByText('Follows your phone');

  tapNotification({ kind: 'activation', trapId: trap.id });

  await screen.findByText('T-01');
  expect(
    screen.queryByText('Follows your phone', { includeHiddenElements: true })
  ).not.toBeOnTheScreen();
});

it('announces the error of a field and repeats it on focus', async () => {
  await renderApp(backend);

  await pressButton('Sign in');

  const error = (await screen.findByText(/^Enter .*password/)).props.children;
  expect(screen.getByLabelText('Password')).toHaveProp(
    'accessibilityHint',
    error
  );
  await waitFor(() =>
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions
    ).toHaveBeenCalledWith(`Password: ${error}`, { queue: true })
  );
});
