import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from '@/adapters/crashReporter';
import * as appConfig from '@/config/appConfig';

const DSN = 'https://key@sentry.trapward.test/1';
const defaultConfig = appConfig.getAppConfig();

function startWithDsn(sentryDsn: string | undefined) {
  jest.mocked(Sentry.init).mockClear();
  jest
    .spyOn(appConfig, 'getAppConfig')
    .mockReturnValue({ ...defaultConfig, sentryDsn });
  startCrashReporting();
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

function sendEvent(event: Omit<Sentry.ErrorEvent, 'type'>) {
  return startWithDsn(DSN)?.beforeSend?.({ ...event, type: undefined }, {});
}

it('stays off without a DSN', () => {
  startWithDsn(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('collects no personal data and no breadcrumbs', () => {
  expect(startWithDsn(DSN)).toMatchObject({
    dsn: DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
});

it('drops the user, the request and extra data', () => {
  const event = sendEvent({
    user: { email: 'alex@example.com' },
    request: { headers: { Authorization: 'Bearer alex' } },
    extra: { name: 'alex' },
  });

  expect(JSON.stringify(event)).not.toContain('alex');
});

it('redacts addresses and tokens in an error message', () => {
  const token = `eyJhbGciOiJIUzI1NiJ9.${'a'.repeat(30)}.signature`;

  const event = sendEvent({
    exception: {
      values: [{ type: 'Error', value: `alex@example.com sent ${token}` }],
    },
  });

  expect(event).toMatchObject({
    exception: { values: [{ type: 'Error', value: '[e-mail] sent [secret]' }] },
  });
});
