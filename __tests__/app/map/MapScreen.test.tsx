import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Marker } from 'react-native-maps';

import { getClusterImage } from '@/components/map/markerImages';
import type { Position } from '@/types/api';

import { setUpBackend } from '../../support/backend';
import {
  expectPinState,
  findMarker,
  getMarker,
  getMarkerImageSource,
} from '../../support/mapMarkers';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, selectOption } from '../../support/userActions';

const backend = setUpBackend();

const YARD = { lat: 51.4495, lng: -2.6012 };
const ACROSS_THE_YARD = { lat: 51.4498, lng: -2.6012 };
const OTHER_TOWN = { lat: 51.6, lng: -2.6012 };

/** Opens the Map tab with traps T-1, T-2 and so on at `positions`. */
async function openMap(positions: (Position | null)[]) {
  const account = await backend.signUp();
  const customer = await account.createCustomer();
  const traps = await Promise.all(
    positions.map((position, index) =>
      account.createTrap({
        customerId: customer.id,
        label: `T-${index + 1}`,
        lat: null,
        lng: null,
        ...position,
      })
    )
  );
  await renderApp(backend, { account });
  await openTab('Map');
  await screen.findByTestId('map-view');
  const activateFirstTrap = () =>
    account.postEvent({ hardwareId: traps[0]?.hardwareId ?? null });
  return { account, activateFirstTrap };
}

function setLocationAccess({ isEnabled = true, granted = true }) {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({
    granted,
    status: (granted ? 'granted' : 'denied') as Location.PermissionStatus,
    canAskAgain: false,
    expires: 'never',
  });
}

describe('markers', () => {
  it('uses the satellite map type', async () => {
    await openMap([YARD]);
    expect(screen.getByTestId('map-view')).toHaveProp('mapType', 'satellite');
  });

  it('renders only the changed marker after a live update', async () => {
    const { activateFirstTrap } = await openMap([YARD, ACROSS_THE_YARD]);
    await expectPinState('T-1', 'ok');
    const markerMock = jest.mocked(
      Marker as unknown as (props: { accessibilityLabel: string }) => null
    );
    markerMock.mockClear();

    await activateFirstTrap();
    await expectPinState('T-1', 'activated');

    expect(
      markerMock.mock.calls.map(([props]) => props.accessibilityLabel)
    ).toEqual(['T-1, Activated']);
  });

  it('shows the worst state on a cluster', async () => {
    const { activateFirstTrap } = await openMap([
      YARD,
      ACROSS_THE_YARD,
      OTHER_TOWN,
    ]);
    await activateFirstTrap();
    await waitFor(() =>
      expect(getMarkerImageSource(getMarker('2 traps'))).toBe(
        getClusterImage('activated', 2).source
      )
    );
  });

  it('zooms in on a pressed cluster until its traps separate', async () => {
    await openMap([YARD, ACROSS_THE_YARD, OTHER_TOWN]);
    fireEvent.press(await findMarker('2 traps'));
    expect(await findMarker('T-2')).toBeOnTheScreen();
  });

  it('opens the card of a pressed pin', async () => {
    await openMap([YARD]);
    fireEvent.press(await findMarker('T-1'));
    expect(
      await screen.findByRole('button', { name: 'Details of T-1' })
    ).toBeOnTheScreen();
  });

  it('lets the user pick among traps at the same position', async () => {
    await openMap([YARD, YARD]);
    fireEvent.press(await findMarker('2 traps'));
    await pressButton(/^Show T-2/);
    expect(
      await screen.findByRole('button', { name: 'Details of T-2' })
    ).toBeOnTheScreen();
  });
});

it('narrows the markers to the chosen customer', async () => {
  const { account } = await openMap([YARD]);
  const hotel = await account.createCustomer({ name: 'Quayside Hotel' });
  await account.createTrap({
    customerId: hotel.id,
    label: 'K-1',
    ...ACROSS_THE_YARD,
  });
  await findMarker('K-1');

  await pressButton(/^Filter by customer/);
  await selectOption('Quayside Hotel');

  await waitFor(() =>
    expect(screen.getAllByTestId('map-marker')).toEqual([getMarker('K-1')])
  );
});

it('leads from an unplaced trap to the position editor', async () => {
  await openMap([null]);
  await pressButton('1 not placed');
  await pressButton(/^Place T-1/);
  expect(
    await screen.findByRole('heading', { name: 'Place T-1' })
  ).toBeOnTheScreen();
});

describe('My location', () => {
  it.each([
    ['Location is not allowed', { granted: false }],
    ['Location is turned off', { isEnabled: false }],
    ['Could not find your location', {}],
  ])('shows the hint "%s" and keeps the markers', async (hint, access) => {
    setLocationAccess(access);
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockRejectedValue(new Error('Current location is unavailable'));
    await openMap([YARD]);

    await pressButton('My location');

    expect(await screen.findByText(hint)).toBeOnTheScreen();
    expect(getMarker('T-1')).toBeOnTheScreen();
  });

  it('shows the user on the map after a fix', async () => {
    setLocationAccess({});
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({
      timestamp: 0,
      coords: {
        latitude: 51,
        longitude: -2,
        accuracy: 5,
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      },
    });
    await openMap([YARD]);

    await pressButton('My location');

    await waitFor(() =>
      expect(screen.getByTestId('map-view')).toHaveProp(
        'showsUserLocation',
        true
      )
    );
  });
});
