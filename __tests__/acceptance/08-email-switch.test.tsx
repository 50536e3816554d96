import { waitFor } from '@testing-library/react-native';

import { fetchUser, openSetting } from '../support/accountSteps';
import { setUpBackend } from '../support/backend';
import { renderApp } from '../support/renderApp';
import { signUpWithTrap } from '../support/trapSteps';
import { toggleSwitch } from '../support/userActions';

const backend = setUpBackend();

it('mails an activation once e-mail alerts are on, and marks it as sent', async () => {
  const { account, trap } = await signUpWithTrap(backend);
  await renderApp(backend, { account });
  await openSetting('Notifications');
  await toggleSwitch('E-mail alerts');
  await waitFor(async () =>
    expect((await fetchUser(account)).emailAlerts).toBe(true)
  );

  await account.postEvent({ hardwareId: trap.hardwareId });

  await waitFor(async () =>
    expect(await account.api.listAll('/notifications')).toMatchObject([
      { kind: 'activation', emailStatus: 'sent' },
    ])
  );
  expect(await backend.mail.listMessages(account.email)).toMatchObject([
    {
      subject: expect.stringContaining('T-01'),
      text: expect.stringContaining('Harbour Bakery'),
    },
  ]);
});
