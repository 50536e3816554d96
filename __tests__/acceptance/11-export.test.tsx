import { setUpBackend } from '../support/backend';
import { exportLog, parseCsv } from '../support/exportSteps';
import { expectLogTitles, openLog, selectLogFilter } from '../support/logSteps';
import { signUpWithCustomer } from '../support/trapSteps';

const backend = setUpBackend();

it('exports only the filtered customer’s rows as CSV, with time, kind, trap and text', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const { hardwareId } = await account.createTrap({ customerId });
  const mill = await account.createCustomer({ name: 'Northfield Grain' });
  await account.createTrap({ customerId: mill.id, label: 'G-01' });
  await account.postEvent({ hardwareId, deviceTime: new Date().toISOString() });
  await openLog(backend, account);

  await selectLogFilter('customer', 'Harbour Bakery');
  await expectLogTitles(['T-01 activated', 'T-01 added']);
  const file = await exportLog('CSV');

  expect(file.name).toMatch(/^Log_Harbour-Bakery_\d{4}-\d\d-\d\d\.csv$/);
  expect(file.mimeType).toBe('text/csv');
  expect(file.text).toMatch(/^\uFEFFtime,kind,trap,text,customer,user/);
  const sharedCells = {
    time: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+00:00$/),
    trap: 'T-01',
    customer: 'Harbour Bakery',
  };
  expect(parseCsv(file.text)).toMatchObject([
    {
      ...sharedCells,
      kind: 'notification',
      text: expect.stringMatching(/^T-01 activated/),
    },
    {
      ...sharedCells,
      kind: 'trap_created',
      text: expect.stringMatching(/^T-01 added/),
    },
  ]);
});
