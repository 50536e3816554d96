interface ConnectionState {
  type: 'wifi' | 'none';
  isConnected: boolean;
  isInternetReachable: boolean;
}

type Listener = (state: ConnectionState) => void;

const buildState = (isConnected: boolean): ConnectionState => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  isInternetReachable: isConnected,
});

export function createNetInfoMock() {
  const listeners = new Set<Listener>();
  let state = buildState(true);

  const netInfo = {
    configure: jest.fn(),
    fetch: async () => state,
    refresh: async () => state,
    addEventListener(listener: Listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
  };

  return {
    __esModule: true,
    default: netInfo,
    ...netInfo,
    setConnected(isConnected: boolean) {
      state = buildState(isConnected);
      listeners.forEach(listener => listener(state));
    },
  };
}

const sharedMock = createNetInfoMock();

export const { setConnected } = sharedMock;
export default sharedMock.default;
