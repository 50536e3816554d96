import { render } from '@testing-library/react-native';

import type * as NativeAdaptersModule from '@/adapters/native';
import type { Adapters } from '@/adapters/types';
import type * as AppRootModule from '@/app/AppRoot';
import type { Account } from '@/dev/backend/apiAccount';
import type { TestBackend } from '@/dev/backend/testBackend';
import { writeSession } from '@/services/storage/sessionStorage';

import { createDevice, type Device } from './device';

interface RenderAppOptions {
  /** Starts signed in as this account; by default the app starts signed out. */
  account?: Account;
  /** Replaces some of the native adapters. */
  adapters?: Partial<Adapters>;
  /** The `device` of an unmounted app, to launch again with its stored data. */
  device?: Device;
}

function requireApp() {
  return {
    ...jest.requireActual<typeof AppRootModule>('@/app/AppRoot'),
    ...jest.requireActual<typeof NativeAdaptersModule>('@/adapters/native'),
  };
}

// A cold cache transforms the whole app here, where no test timeout applies.
requireApp();

const devices = new Set<Device>();

afterEach(() => {
  devices.forEach(device => device.stop());
  devices.clear();
});

/**
 * Launches the whole app against `backend`, on a new device unless one is given.
 * `screen` follows the latest launch; the result's own queries follow this one.
 */
export async function renderApp(
  backend: TestBackend,
  options: RenderAppOptions = {}
) {
  // Responses and live updates arrive at any time, so `act` cannot wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const device = options.device ?? (await createDevice(backend.url));
  devices.add(device);
  const { AppRoot, nativeAdapters } = device.loadModules(requireApp);
  const adapters = { ...nativeAdapters, ...options.adapters };
  if (options.account) {
    await writeSession(adapters.secureStorage, options.account.session);
  }
  return { ...render(<AppRoot adapters={adapters} />), device };
}
