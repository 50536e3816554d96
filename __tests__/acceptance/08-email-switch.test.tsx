import { waitFor } from '@testing-library/react-native';

import { fetchUser, openSetting } from '../support/accountSteps';
import { setUpBackend } from '../support/backend';
import { renderApp } from '../support/renderApp';
import { toggleSwitch } from '../support/userActions';

const backend = setUpBackend();

it('mails an activation once e-mail alerts are on, and marks it as sent', async () => {
  const account = await backend.signUp();
  const customer = await account.createCustomer();
  const trap = await account.createTrap({ customerId: customer.id });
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
