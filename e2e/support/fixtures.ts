import { expect, test as base } from '@playwright/test';

import type { Account } from '@/dev/backend/apiAccount';
import { startMailSink, type MailSink } from '@/dev/backend/mailSink';
import { findFreePort, LOOPBACK_HOST } from '@/dev/backend/network';
import { startTestBackend, type TestBackend } from '@/dev/backend/testBackend';
import { DEMO_OWNER } from '@/dev/demo/logins';

import { createAppDriver, type AppDriver } from './appDriver';
import { getLaunchOptions } from './chromium';
import { DEMO_TEMPLATE_NAME } from './demoTemplate';
import { emulatePhone } from './phoneEmulation';
import { API_HOST, servePreview } from './preview';

// The demo traps send no heartbeats here, so a check would report them all.
const YEARLY_CRON = '0 0 0 1 1 *';

interface TestFixtures {
  /** Server variables, for `test.use`; `undefined` unsets one. */
  serverEnv: NodeJS.Dict<string>;
  /** The server, on this test's own copy of the demo database. */
  backend: TestBackend;
  /** The owner of the demo company. */
  demo: Account;
  app: AppDriver;
}

interface WorkerFixtures {
  apiPort: number;
  mail: MailSink;
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  apiPort: [async ({}, use) => use(await findFreePort()), { scope: 'worker' }],
  launchOptions: [
    async ({ apiPort }, use) =>
      use(getLaunchOptions([`MAP ${API_HOST} ${LOOPBACK_HOST}:${apiPort}`])),
    { scope: 'worker' },
  ],
  mail: [
    async ({}, use) => {
      const mail = await startMailSink();
      await use(mail);
      await mail.stop();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({}, use) => {
      const preview = await servePreview();
      await use(preview.url);
      preview.stop();
    },
    { scope: 'worker' },
  ],

  serverEnv: [{}, { option: true }],
  backend: [
    async ({ apiPort, mail, previewUrl, serverEnv }, use) => {
      const backend = await startTestBackend({
        mail,
        port: apiPort,
        templateName: DEMO_TEMPLATE_NAME,
        env: {
          CORS_ALLOWED_ORIGINS: previewUrl,
          SIGNAL_CHECK_CRON: YEARLY_CRON,
          ...serverEnv,
        },
      });
      await use(backend);
      await backend.stop();
    },
    { auto: true },
  ],
  demo: async ({ backend }, use) => use(await backend.signIn(DEMO_OWNER)),
  app: async ({ page, previewUrl }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await emulatePhone(page);
    await use(createAppDriver(page, previewUrl));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
