import { screen, waitFor } from '@testing-library/react-native';

import { openSetting } from '../support/accountSteps';
import { setUpBackend } from '../support/backend';
import { expectPinState } from '../support/mapMarkers';
import { renderApp } from '../support/renderApp';
import { signUpWithCustomer } from '../support/trapSteps';
import { openTab, pressButton, selectOption } from '../support/userActions';

const backend = setUpBackend({ SIGNAL_CHECK_CRON: '* * * * * *' });

async function readLastCheckTime(): Promise<number> {
  const [state] = await backend.runSql<{ last_checked_at: Date }>(
    'SELECT last_checked_at FROM signal_check_state'
  );
  return state?.last_checked_at.getTime() ?? 0;
}

async function waitForNextSignalCheck() {
  const previousTime = await readLastCheckTime();
  await waitFor(async () =>
    expect(await readLastCheckTime()).toBeGreaterThan(previousTime)
  );
}

it('raises one alert for a silent trap, and restores its pin on a heartbeat', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { id, hardwareId } = await account.createTrap({
    customerId,
  });
  await account.postEvent({ hardwareId, kind: 'heartbeat' });
  await renderApp(backend, { account });
  await openSetting('Notifications');
  await pressButton(/^Signal timeout/);
  await selectOption('15 min');
  await pressButton('Save');
  await screen.findByText('Signal timeout saved');
  await pressButton('Back');

  await backend.runSql(
    `UPDATE traps SET last_seen_at = now() - interval '20 minutes',
       last_heartbeat_at = now() - interval '20 minutes',
       monitoring_started_at = now() - interval '1 hour'
     WHERE id = $1`,
    [id]
  );

  await openTab('Map');
  await expectPinState('T-01', 'no_signal');
  await waitForNextSignalCheck();
  await waitForNextSignalCheck();
  await openTab('Alerts');
  expect(await screen.findByText('1 signal lost')).toBeOnTheScreen();
  expect(await account.api.listAll('/notifications?status=all')).toMatchObject([
    { kind: 'signal_lost', trapId: id },
  ]);

  await account.postEvent({ hardwareId, kind: 'heartbeat' });

  await openTab('Map');
  await expectPinState('T-01', 'ok');
});
