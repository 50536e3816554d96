import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { Account } from '@/dev/backend/apiAccount';
import type { Visit } from '@/types/api';

import { setUpBackend } from '../../support/backend';
import { getVisibleText, waitForSharedFile } from '../../support/exportSteps';
import { openLog } from '../../support/logSteps';
import { renderApp } from '../../support/renderApp';
import {
  createSite,
  openCustomer,
  signUpWithCustomer,
} from '../../support/trapSteps';
import { pressButton, selectOption } from '../../support/userActions';

const backend = setUpBackend();
const NOTE = 'Gap "sealed" <script>alert(1)</script>';

/** T-01 stands at the site Mill, was activated once and has been emptied. */
async function signUpWithHistory() {
  const { account, customerId } = await signUpWithCustomer(backend);
  const site = await createSite(account, customerId, 'Mill');
  const trap = await account.createTrap({
    customerId,
    siteId: site.id,
    locationNote: 'Dry store',
  });
  await account.createTrap({ customerId, label: 'T-02' });
  await account.postEvent({ hardwareId: trap.hardwareId });
  const visit = await account.api.post<Visit>('/visits', {
    clientId: randomUUID(),
    customerId,
    at: new Date().toISOString(),
    note: NOTE,
    traps: [
      {
        trapId: trap.id,
        actions: ['emptied', 'bait_changed'],
        catchCount: 2,
        species: 'Brown rat',
        baitProduct: 'Nara block',
        baitAmountGrams: 20,
      },
    ],
  });
  return { account, trap, visit };
}

async function sharePdf(buttonName: string) {
  await pressButton(buttonName);
  const file = await waitForSharedFile();
  return { ...file, visibleText: getVisibleText(file.text) };
}

describe('the customer report', () => {
  async function openReport() {
    const { account, trap } = await signUpWithHistory();
    await account.api.post(`/traps/${trap.id}/counter-reset`, {
      clientId: randomUUID(),
      reason: 'New contract',
    });
    await renderApp(backend, { account });
    await openCustomer();
    await pressButton('Report');
    await screen.findByLabelText('Traps, 2');
  }

  it('prints the period’s figures, traps, visits and bait, whatever the counter says', async () => {
    await openReport();
    const { name, text, visibleText } = await sharePdf('Share PDF');

    expect(name).toMatch(/^Report_Harbour-Bakery_[\d-]{10}_to_[\d-]{10}\.pdf$/);
    expect(text).not.toContain('<script');
    [
      'Morgan Pest Control',
      '2 Traps 1 Activations 2 Catches 1 Visits',
      '1 T-01 Snap trap Dry store 1 2',
      'Alert to emptying < 1 min',
      'Brown rat 2',
      'Nara block 1 20 g',
      `Alex Morgan ${NOTE}`,
    ].forEach(part => expect(visibleText).toContain(part));
  });

  it('covers only the chosen site', async () => {
    await openReport();
    await pressButton(/^Site,/);
    await selectOption('Mill');
    await screen.findByLabelText('Traps, 1');

    const { visibleText } = await sharePdf('Share PDF');

    expect(visibleText).toContain('T-01');
    expect(visibleText).not.toContain('T-02');
  });
});

describe('the service report', () => {
  async function openVisit(account: Account) {
    const app = await openLog(backend, account);
    await pressButton(/^Visit,/);
    await screen.findByRole('button', { name: 'Share service report' });
    return app;
  }

  it('prints the work and the note without a connection', async () => {
    const app = await openVisit((await signUpWithHistory()).account);
    app.device.setOnline(false);

    const { visibleText, mimeType } = await sharePdf('Share service report');

    expect(mimeType).toBe('application/pdf');
    expect(visibleText).toContain('Trap emptied: 2 catches, Brown rat');
    expect(visibleText).toContain(NOTE);
  });

  it('says that a void visit is void', async () => {
    const { account, visit } = await signUpWithHistory();
    await account.api.post(`/visits/${visit.id}/void`, { reason: 'Duplicate' });
    await openVisit(account);
    const { visibleText } = await sharePdf('Share service report');
    expect(visibleText).toMatch(/This visit is void.*Duplicate/s);
  });

  it('is printed on A4 with the margins set once', async () => {
    await openVisit((await signUpWithHistory()).account);
    await sharePdf('Share service report');
    const options = jest.mocked(printToFileAsync).mock.lastCall?.[0];

    expect(options).toMatchObject({ width: 595, height: 842 });
    expect(options?.margins !== undefined).toBe(Platform.OS === 'ios');
    expect(options?.html?.includes('margin: 40pt')).toBe(
      Platform.OS === 'android'
    );
  });

  it('can be shared again after a failed print', async () => {
    await openVisit((await signUpWithHistory()).account);
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Share service report');
    await screen.findByText(/^The file could not be made or shared/);

    const { name } = await sharePdf('Share service report');

    expect(name).toMatch(/^Service-report_Harbour-Bakery_/);
  });
});
