import { createHash } from 'node:crypto';

import {
  createDatabase,
  dropDatabase,
  hasDatabase,
} from '@/dev/backend/database';
import { startMailSink } from '@/dev/backend/mailSink';
import { ROOT_DIRECTORY } from '@/dev/backend/paths';
import {
  getReplayBinaryPath,
  loadDemoCompany,
} from '@/dev/demo/loadDemoCompany';

import { buildUnlessCached, getModificationTime } from './buildCache';

const checkoutId = createHash('sha256')
  .update(ROOT_DIRECTORY)
  .digest('hex')
  .slice(0, 8);

/** The database that each test copies. Every checkout has its own. */
export const DEMO_TEMPLATE_NAME = `trapward_demo_${checkoutId}`;

async function loadTemplate() {
  await dropDatabase(DEMO_TEMPLATE_NAME);
  await createDatabase(DEMO_TEMPLATE_NAME);
  const mail = await startMailSink();
  await loadDemoCompany(DEMO_TEMPLATE_NAME, mail).finally(mail.stop);
}

/** Reloads the demo at least hourly, because its times are relative to now. */
export async function prepareDemoTemplate() {
  const currentHour = new Date().toISOString().slice(0, 13);
  const modifiedAt = getModificationTime(['dev/demo', getReplayBinaryPath()]);
  await buildUnlessCached('demo', `${currentHour} ${modifiedAt}`, loadTemplate);
  if (!(await hasDatabase(DEMO_TEMPLATE_NAME))) await loadTemplate();
}
