import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import type { Trap } from '@/types/api';

import { setUpBackend } from '../../support/backend';
import { findMarker } from '../../support/mapMarkers';
import { renderApp } from '../../support/renderApp';
import { openCustomer, signUpWithCustomer } from '../../support/trapSteps';
import { fillField, pressButton } from '../../support/userActions';

const backend = setUpBackend();

const coordinate = { latitude: 51.45, longitude: -2.6 };

/** T-1, T-2 and T-10 have neither a position nor a hardware ID. */
async function openNewTraps() {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { id: typeId } = await account.findTrapType('Snap trap');
  const labels = ['T-10', 'T-1', 'T-2'];
  await account.api.post('/traps/batch', { customerId, typeId, labels });
  await renderApp(backend, { account });
  await openCustomer();
  return account;
}

async function fetchFieldByLabel(account: Account, field: keyof Trap) {
  const traps = await account.api.listAll<Trap>('/traps');
  return Object.fromEntries(traps.map(trap => [trap.label, trap[field]]));
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function placeTrap(label: string) {
  await findHeading(`Place ${label}`);
  fireEvent(await findMarker(label), 'dragEnd', {
    nativeEvent: { coordinate },
  });
  await pressButton('Confirm position');
}

async function enterHardwareId(label: string, hardwareId: string) {
  await findHeading(`${label} · Snap trap`);
  await fillField('Hardware ID', hardwareId);
  fireEvent(screen.getByLabelText('Hardware ID'), 'submitEditing');
}

describe('placing traps', () => {
  it('goes through the traps in label order, and leaves a skipped one', async () => {
    const account = await openNewTraps();
    await pressButton('Place traps');

    await placeTrap('T-1');
    await findHeading('Place T-2');
    await pressButton('Skip');
    await placeTrap('T-10');

    await screen.findByText('1 trap is not on the map yet.');
    expect(await fetchFieldByLabel(account, 'lat')).toEqual({
      'T-1': 51.45,
      'T-2': null,
      'T-10': 51.45,
    });
  });

  it('does not carry a position over to the next trap', async () => {
    await openNewTraps();
    await pressButton('Place traps');

    await placeTrap('T-1');

    await findHeading('Place T-2');
    expect(
      screen.getByRole('button', { name: 'Confirm position' })
    ).toBeDisabled();
  });

  it('chooses no position for a tap on a map of the world', async () => {
    await openNewTraps();
    await pressButton('Place traps');

    fireEvent.press(await screen.findByTestId('map-view'), {
      nativeEvent: { coordinate },
    });

    expect(
      screen.getByRole('button', { name: 'Confirm position' })
    ).toBeDisabled();
  });
});

describe('entering hardware IDs', () => {
  it('saves each ID with the return key', async () => {
    const account = await openNewTraps();
    await pressButton('Enter hardware IDs');

    await enterHardwareId('T-1', ' 70:b3:01 ');
    await enterHardwareId('T-2', '70B302');

    await findHeading('T-10 · Snap trap');
    expect(await fetchFieldByLabel(account, 'hardwareId')).toEqual({
      'T-1': '70:b3:01',
      'T-2': '70B302',
      'T-10': null,
    });
  });

  it('asks before Skip discards a typed ID', async () => {
    await openNewTraps();
    await pressButton('Enter hardware IDs');
    await fillField('Hardware ID', '70B3');

    await pressButton('Skip');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before it moves an ID that was entered twice', async () => {
    await openNewTraps();
    await pressButton('Enter hardware IDs');

    await enterHardwareId('T-1', '70:b3:01');
    await enterHardwareId('T-2', '70B301');

    expect(await findHeading('Move this ID to T-2?')).toBeOnTheScreen();
  });
});
