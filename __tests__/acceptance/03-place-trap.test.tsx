import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setUpBackend } from '../support/backend';
import { expectLogRow } from '../support/logSteps';
import { findMarker, getMarker } from '../support/mapMarkers';
import { renderApp } from '../support/renderApp';
import {
  openTrap,
  selectTrapAction,
  signUpWithCustomer,
} from '../support/trapSteps';
import { openTab, pressButton } from '../support/userActions';

const backend = setUpBackend();

it('shows a dragged pin at its new point, and logs the old and new coordinates', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  await account.createTrap({ customerId, lat: 51.4501, lng: -2.6001 });
  const coordinate = { latitude: 51.45025, longitude: -2.60035 };
  await renderApp(backend, { account });

  await openTrap('T-01');
  await selectTrapAction('Adjust position');
  fireEvent(await findMarker('T-01'), 'dragEnd', {
    nativeEvent: { coordinate },
  });
  await pressButton('Confirm position');

  await screen.findByRole('button', { name: 'Trap actions' });
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Map');
  await waitFor(() =>
    expect(getMarker('T-01').props.coordinate).toEqual(coordinate)
  );
  await openTab('Log');
  await expectLogRow(
    /^T-01 moved .*From 51\.45010, -2\.60010\sto 51\.45025, -2\.60035/
  );
});
