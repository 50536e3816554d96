import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import type { Account } from '@/dev/backend/apiAccount';
import { createApiClient } from '@/dev/backend/apiClient';
import type { Trap } from '@/types/api';

import { openSetting } from '../../support/accountSteps';
import { setUpBackend } from '../../support/backend';
import { renderApp } from '../../support/renderApp';
import { openTrap, signUpWithCustomer } from '../../support/trapSteps';
import { pressButton, selectOption } from '../../support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const backend = setUpBackend();
const HARDWARE_ID = '70B3D57ED0000001';

async function openSettingsRow(account: Account, name: string) {
  await renderApp(backend, { account });
  await openSetting(name);
}

async function postUplink(account: Account, trapState: string) {
  const gateway = await account.getGatewayClient();
  await gateway.post('/gateway/things-stack', {
    end_device_ids: { dev_eui: HARDWARE_ID },
    received_at: new Date().toISOString(),
    uplink_message: { decoded_payload: { trapState, battVoltage: 3 } },
  });
}

describe('Trap gateway', () => {
  it('copies a new key that authenticates events', async () => {
    await openSettingsRow(await backend.signUp(), 'Trap gateway');
    await pressButton('Create key');
    await pressButton('Copy gateway key');

    const key = jest.mocked(Clipboard.setStringAsync).mock.lastCall?.[0];
    await createApiClient(backend.url, key).post('/gateway/events', {
      hardwareId: HARDWARE_ID,
      kind: 'heartbeat',
      deviceTime: new Date().toISOString(),
    });

    expect(await screen.findByText('Last event just now')).toBeOnTheScreen();
  });

  it('shows the cause of the last rejected request', async () => {
    const account = await backend.signUp();
    const gateway = await account.getGatewayClient();
    await expect(
      gateway.post('/gateway/things-stack', { uplink_message: {} })
    ).rejects.toThrow('422');

    await openSettingsRow(account, 'Trap gateway');

    expect(await screen.findByText(/dev_eui/)).toBeOnTheScreen();
  });
});

describe('Unknown devices', () => {
  async function openUnknownDevice() {
    const { account, customerId } = await signUpWithCustomer(backend);
    const trap = await account.createTrap({ customerId, hardwareId: null });
    await account.postEvent({ hardwareId: HARDWARE_ID });
    await openSettingsRow(account, 'Unknown devices');
    return { account, trap };
  }

  it('opens the Trap form with the hardware ID', async () => {
    await openUnknownDevice();
    await pressButton(/^Add as trap/);
    expect(await screen.findByDisplayValue(HARDWARE_ID)).toBeOnTheScreen();
  });

  it('assigns the hardware ID to an existing trap', async () => {
    const { account, trap } = await openUnknownDevice();
    await pressButton(/^Assign to a trap/);
    await selectOption(/^T-01/);

    await screen.findByText('No unknown devices');
    expect(await account.api.get<Trap>(`/traps/${trap.id}`)).toMatchObject({
      hardwareId: HARDWARE_ID,
      counter: 0,
    });
  });

  it('removes a dismissed device', async () => {
    const { account } = await openUnknownDevice();
    await pressButton(`Dismiss ${HARDWARE_ID}`);

    await screen.findByText('No unknown devices');
    expect(await account.api.listAll('/quarantined-devices')).toEqual([]);
  });
});

describe('Activation detection', () => {
  async function openMappingEditor() {
    const { account, customerId } = await signUpWithCustomer(backend);
    await account.createTrap({ customerId, hardwareId: HARDWARE_ID });
    await postUplink(account, 'trapped');
    await postUplink(account, 'normal');
    await renderApp(backend, { account });
    await openTrap();
    await pressButton('Set up detection');
    return account;
  }

  it('counts activations after the owner picks a reported field and value', async () => {
    const account = await openMappingEditor();
    await pressButton('Choose state field');
    await selectOption(/^trapState/);
    fireEvent.press(
      await screen.findByRole('checkbox', { name: 'Sprung when it is trapped' })
    );
    await selectOption('1 hour');
    await pressButton('Save detection');
    await screen.findByText('Detection saved');

    await postUplink(account, 'trapped');

    expect(await screen.findByLabelText('1 activation')).toBeOnTheScreen();
  });

  it('saves the Xignal preset with the timeout of the chosen interval', async () => {
    const account = await openMappingEditor();
    await pressButton('Use Xignal preset');
    await selectOption('24 hours');
    await pressButton('Save detection');

    await waitFor(async () =>
      expect(await account.findTrapType('Snap trap')).toMatchObject({
        signalTimeoutMin: 49 * 60,
        uplinkMapping: {
          stateField: 'trapState',
          triggeredValues: ['trapped'],
          armedValues: ['normal'],
        },
      })
    );
  });
});
