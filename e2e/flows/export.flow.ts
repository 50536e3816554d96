import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';

test('downloads the log as CSV', async ({ app, backend, page }) => {
  const account = await backend.signUp();
  const customer = await account.createCustomer({ name: 'Bäckerei Ørsted' });
  await account.createTrap({ customerId: customer.id });
  await app.open(account);
  await app.openTab('Log');

  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^CSV/),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Log_[\d-]{10}\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFFtime,kind,trap,text,.*\r\n.*,trap_created,T-01,.*Bäckerei Ørsted/
  );
});
