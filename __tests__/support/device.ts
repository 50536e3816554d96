import { dependencies } from '@/package.json';

import { createConstantsMock } from './mocks/constants';
import { createNetInfoMock } from './mocks/netInfo';
import { createSecureStoreMock } from './mocks/secureStore';
import { startNetworkProxy } from './networkProxy';

const ASYNC_STORAGE_PACKAGE = '@react-native-async-storage/async-storage';

/** Packages whose main module the app never imports. */
const UNIMPORTED_PACKAGES = [
  '@hookform/resolvers',
  'date-fns',
  'expo-system-ui',
];

const LIBRARY_NAMES = [
  ...Object.keys(dependencies),
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
].filter(name => !UNIMPORTED_PACKAGES.includes(name));

function requireIsolated<Modules>(requireModules: () => Modules): Modules {
  let modules!: Modules;
  jest.isolateModules(() => {
    modules = requireModules();
  });
  return modules;
}

/** A phone: its own storage, keystore and network path to `serverUrl`. */
export async function createDevice(serverUrl: string) {
  const proxy = await startNetworkProxy(serverUrl);
  const netInfo = createNetInfoMock();
  const deviceMocks: Record<string, unknown> = {
    [ASYNC_STORAGE_PACKAGE]: requireIsolated(() =>
      module.require(ASYNC_STORAGE_PACKAGE)
    ),
    '@react-native-community/netinfo': netInfo,
    'expo-constants': createConstantsMock(proxy.url),
    'expo-secure-store': createSecureStoreMock(),
  };

  /**
   * Evaluates the app's modules anew, as a launch does, so that no store is
   * shared with another launch. Libraries are shared: there must be one React.
   */
  function loadModules<Modules>(requireModules: () => Modules): Modules {
    const libraries = LIBRARY_NAMES.map(name => ({
      name,
      library: deviceMocks[name] ?? module.require(name),
    }));
    libraries.forEach(({ name, library }) => jest.doMock(name, () => library));
    const modules = requireIsolated(requireModules);
    Object.keys(deviceMocks).forEach(name => jest.dontMock(name));
    return modules;
  }

  function setOnline(isOnline: boolean) {
    proxy.setConnected(isOnline);
    netInfo.setConnected(isOnline);
  }

  return { loadModules, setOnline, stop: proxy.stop };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
