import type AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { Account } from '@/dev/backend/apiAccount';
import { resourceStores } from '@/stores/resourceStores';
import type { Notification } from '@/types/api';

import type { Device } from './device';
import {
  fillField,
  openTab,
  pressButton,
  type AppQueries,
} from './userActions';

export const OFFLINE_TEXT = 'Offline – showing last known data';

/** Opens the visit form of Harbour Bakery. */
export async function openVisitForm(app: AppQueries = screen) {
  await openTab('Customers', app);
  await pressButton(/^Harbour Bakery/, app);
  await pressButton(/^New visit/, app);
}

export async function saveVisitNote(note: string, app: AppQueries = screen) {
  await fillField('Note', note, app);
  await pressButton(/^Save visit/, app);
}

export async function activateNewTrap(
  account: Account,
  customerId: string,
  label = 'T-01'
) {
  const trap = await account.createTrap({ customerId, label });
  await account.postEvent({ hardwareId: trap.hardwareId });
  return trap;
}

export function listOpenAlerts(account: Account) {
  return account.api.listAll<Notification>('/notifications?status=open');
}

export function getDeviceStorage(device: Device): typeof AsyncStorage {
  return device.loadModules(() =>
    module.require('@react-native-async-storage/async-storage')
  );
}

/** Resolves once every resource is cached and some stored value contains `text`. */
export function waitUntilStored(device: Device, text: string) {
  const storage = getDeviceStorage(device);
  return waitFor(async () => {
    const contents = JSON.stringify(
      await storage.multiGet(await storage.getAllKeys())
    );
    for (const name of Object.keys(resourceStores))
      expect(contents).toContain(`:${name}:0`);
    expect(contents).toContain(text);
  });
}
