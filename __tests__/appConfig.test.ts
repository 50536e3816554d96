import type { ConfigContext } from 'expo/config';

import createConfig from '../app.config';

jest.mock('expo/config-plugins', () => ({
  withGradleProperties: (config: unknown) => config,
}));

function loadConfig(env: Partial<NodeJS.ProcessEnv>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...env });
  return createConfig({ config: {} } as ConfigContext);
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
  'refuses a production build with API_URL %p',
  apiUrl => {
    expect(() => loadConfig({ API_URL: apiUrl })).toThrow('needs API_URL');
  }
);

it('passes an HTTPS address to the app', () => {
  expect(
    loadConfig({ API_URL: 'https://api.example.com' }).extra
  ).toMatchObject({ apiUrl: 'https://api.example.com' });
});

it('allows an HTTP address in development', () => {
  const config = loadConfig({
    NODE_ENV: 'development',
    API_URL: 'http://192.0.2.1:8080',
  });

  expect(config.extra).toMatchObject({ apiUrl: 'http://192.0.2.1:8080' });
});

it('tells the app when the Google Maps key is missing', () => {
  expect(
    loadConfig({ API_URL: 'https://api.example.com' }).extra
  ).toMatchObject({ hasGoogleMapsKey: false });
});
