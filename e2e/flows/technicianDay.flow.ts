import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { addTechnician } from '@/dev/backend/teamAccounts';
import type { TestBackend } from '@/dev/backend/testBackend';
import { DEMO_TECHNICIAN } from '@/dev/demo/logins';
import type { Visit } from '@/types/api';

import { expect, test } from '../support/fixtures';
import {
  fillField,
  openSearchResult,
  pressButtonByPrefix,
} from '../support/pageActions';
import { createTrapSeries } from '../support/trapSeries';

async function signUpTechnician(backend: TestBackend) {
  const owner = await backend.signUp();
  const series = await createTrapSeries(owner);
  return { technician: await addTechnician(backend, owner), ...series };
}

async function fillVisitForAllTraps(page: Page) {
  await openSearchResult(page, 'Harbour Bakery');
  await pressButtonByPrefix(page, 'New visit');
  await pressButtonByPrefix(page, 'Select all');
  await page.getByRole('checkbox', { name: 'Inspection', exact: true }).click();
  await page.getByRole('checkbox', { name: /^Bait changed/ }).click();
  await fillField(page, 'Bait amount', '12,5 g');
  await fillField(page, 'Note', 'Entrance gap sealed');
}

test('confirms the alerts and works through a customer’s due service', async ({
  app,
  backend,
  page,
}) => {
  const visitButton = page.getByRole('button', {
    name: 'New visit at Harbour Bakery',
  });
  await app.open(await backend.signIn(DEMO_TECHNICIAN));
  await pressButtonByPrefix(page, 'Confirm all');
  await pressButtonByPrefix(page, 'Tap again');
  await expect(page.getByText('No open alerts')).toBeVisible();

  await page.getByRole('tab', { name: /^Service due/ }).click();
  await expect(page.getByText('To bring, for all customers')).toBeVisible();
  await visitButton.click();
  await pressButtonByPrefix(page, 'Save visit');

  await page.getByRole('tab', { name: /^Service due/ }).waitFor();
  await expect(visitButton).toBeHidden();
});

test('resumes a half-written visit after a restart', async ({
  app,
  backend,
  page,
}) => {
  const { technician } = await signUpTechnician(backend);
  await app.open(technician);
  await fillVisitForAllTraps(page);
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Entrance gap sealed')
  );

  await page.reload();
  await openSearchResult(page, 'Harbour Bakery');
  await pressButtonByPrefix(page, 'New visit');

  await expect(page.getByText('Save visit · 80 actions')).toBeVisible();
  await expect(page.getByLabel('Note', { exact: true })).toHaveValue(
    'Entrance gap sealed'
  );
});

test('uploads an offline 40-trap visit once, after a restart', async ({
  app,
  backend,
  page,
}) => {
  const { technician } = await signUpTechnician(backend);
  const banner = page.getByRole('button', { name: /^Offline.*1 waiting/ });
  await app.open(technician);
  await fillVisitForAllTraps(page);

  await app.abortAllRequests();
  await pressButtonByPrefix(page, 'Save visit');
  await banner.waitFor();
  await page.reload();
  await banner.waitFor();
  await app.restoreRequests();

  await expect
    .poll(() => technician.api.listAll<Visit>('/visits'))
    .toMatchObject([
      {
        note: 'Entrance gap sealed',
        traps: Array(40).fill({ baitAmountGrams: 12.5 }),
      },
    ]);
  await expect(banner).toBeHidden();
});

test('voids a visit and corrects the bait amount of all its traps', async ({
  app,
  backend,
  page,
}) => {
  const { technician, customerId, traps } = await signUpTechnician(backend);
  await technician.api.post('/visits', {
    clientId: randomUUID(),
    customerId,
    at: new Date().toISOString(),
    traps: traps.map(({ id }) => ({
      trapId: id,
      actions: ['bait_changed'],
      baitAmountGrams: 200,
    })),
  });
  await app.open(technician);
  await openSearchResult(page, 'Harbour Bakery');
  await page.getByRole('tab', { name: 'Visits' }).click();
  await pressButtonByPrefix(page, 'Visit ');

  await pressButtonByPrefix(page, 'Void this visit');
  await fillField(page, 'Reason', '200 g was a typo');
  await pressButtonByPrefix(page, 'Void visit');
  await pressButtonByPrefix(page, 'Correct and register again');
  await fillField(page, 'Bait amount', '20');
  await pressButtonByPrefix(page, 'Save visit');

  await expect
    .poll(async () => {
      const visits = await technician.api.listAll<Visit>('/visits');
      return visits.filter(visit => visit.voidedAt === null);
    })
    .toMatchObject([{ traps: Array(40).fill({ baitAmountGrams: 20 }) }]);
});

test('prints the report of one site for an auditor', async ({
  app,
  backend,
  page,
}) => {
  await app.open(await backend.signIn(DEMO_TECHNICIAN));
  await openSearchResult(page, 'Harbour Bakery');
  await pressButtonByPrefix(page, 'Report');
  await pressButtonByPrefix(page, 'Site');
  await page.getByRole('radio', { name: /^Bakehouse/ }).click();
  await page.getByText('Activity by month').waitFor();

  await pressButtonByPrefix(page, 'Share PDF');

  const report = page.frameLocator('#print-frame').locator('body');
  await expect(report).toContainText('Flour store, behind the silo');
  await expect(report).not.toContainText('Shop and yard');
});
