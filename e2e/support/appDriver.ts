import type { Page, Route } from '@playwright/test';

import type { Account } from '@/dev/backend/apiAccount';
import { writeSession } from '@/services/storage/sessionStorage';
import type { ErrorBody } from '@/types/api';

import { captureVariants, type CaptureOptions } from './capture';
import { API_HOST } from './preview';

type TabName = 'Alerts' | 'Map' | 'Customers' | 'Log' | 'Settings';

const INTERNAL_ERROR: ErrorBody = {
  code: 'internal',
  message: 'simulated failure',
};

/** Opens the browser preview and puts it into the states that need a network fault. */
export function createAppDriver(page: Page, previewUrl: string) {
  async function storeSession({ session }: Account) {
    // Any document of the preview's origin can write its localStorage.
    await page.goto(`${previewUrl}/metadata.json`);
    await writeSession(
      {
        getItem: key => page.evaluate(name => localStorage.getItem(name), key),
        setItem: (key, value) =>
          page.evaluate(entry => localStorage.setItem(entry.key, entry.value), {
            key,
            value,
          }),
        removeItem: key =>
          page.evaluate(name => localStorage.removeItem(name), key),
      },
      session
    );
  }

  /** `route` is a method and a path prefix, such as `GET /traps`. */
  async function interceptRequests(
    route: string,
    handleRequest: (request: Route) => Promise<void> | void
  ) {
    await page.route(
      url => url.host === API_HOST,
      intercepted => {
        const request = intercepted.request();
        const requestRoute = `${request.method()} ${new URL(request.url()).pathname}`;
        return requestRoute.startsWith(route)
          ? handleRequest(intercepted)
          : intercepted.fallback();
      }
    );
  }

  return {
    /** Starts signed in as `account`, or signed out without one. */
    async open(account?: Account) {
      if (account) await storeSession(account);
      await page.goto(previewUrl);
    },
    openTab: (name: TabName) => page.getByRole('tab', { name }).click(),
    capture: (name: string, options?: CaptureOptions) =>
      captureVariants(page, name, options),
    /** Leaves the requests unanswered, for loading and saving states. */
    stallRequests: (route: string) => interceptRequests(route, () => undefined),
    failRequests: (route: string, status = 500, json = INTERNAL_ERROR) =>
      interceptRequests(route, request =>
        request.fulfill({
          status,
          json,
          headers: { 'Access-Control-Allow-Origin': '*' },
        })
      ),
    /** Unlike `setOnline(false)`, this still lets the preview reload. */
    abortAllRequests: () => interceptRequests('', request => request.abort()),
    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
    setOnline: (isOnline: boolean) => page.context().setOffline(!isOnline),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
