import * as Sentry from '@sentry/react-native';

import { getAppConfig } from '@/config/appConfig';

export interface CrashReporter {
  reportError(error: unknown, componentStack?: string | null): void;
}

const EMAIL_PATTERN = /[^\s@"'<>]+@[^\s@"'<>]+/g;
/** Session tokens, gateway keys and push tokens are all at least this long. */
const SECRET_PATTERN = /[\w.:+=-]{40,}/g;

function redactText(text: string | undefined): string | undefined {
  return text
    ?.replace(EMAIL_PATTERN, '[e-mail]')
    .replace(SECRET_PATTERN, '[secret]');
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: redactText(event.message),
    exception: {
      values: event.exception?.values?.map(exception => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

/** Without a DSN, Sentry is never initialised and `reportError` does nothing. */
export function startCrashReporting(): void {
  const { sentryDsn } = getAppConfig();
  if (!sentryDsn) return;
  Sentry.init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and console output, and native crashes bypass `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });
}

export const sentryCrashReporter: CrashReporter = {
  reportError(error, componentStack) {
    Sentry.captureException(error, { contexts: { react: { componentStack } } });
  },
};
