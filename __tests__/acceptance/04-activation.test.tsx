import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { waitForPushTokens } from '../support/accountSteps';
import { setUpBackend } from '../support/backend';
import { expectPinState } from '../support/mapMarkers';
import { renderApp } from '../support/renderApp';
import { signUpWithTrap } from '../support/trapSteps';
import { openTab, pressButton } from '../support/userActions';

const PUSH_DEADLINE_MS = 30_000;

const backend = setUpBackend();

it('counts an activation, turns the pin to activated, lists an alert and pushes it', async () => {
  const { account, trap } = await signUpWithTrap(backend);
  expect(trap.counter).toBe(0);
  await renderApp(backend, { account });
  await waitForPushTokens(account, ['device-push-token']);
  await openTab('Map');
  await expectPinState('T-01', 'ok');

  await account.postEvent({ hardwareId: trap.hardwareId });

  await waitFor(
    () =>
      expect(backend.pushRelay.messages).toMatchObject([
        { tokens: ['device-push-token'], title: 'T-01 activated' },
      ]),
    { timeout: PUSH_DEADLINE_MS }
  );
  await expectPinState('T-01', 'activated');
  await openTab('Alerts');
  await pressButton('Open T-01 at Harbour Bakery');
  expect(await screen.findByLabelText(/^1 activation\b/)).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
