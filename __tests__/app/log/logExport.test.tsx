import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MAX_PDF_ROW_COUNT } from '@/config/limits';
import { createTraps } from '@/dev/backend/trapBatches';

import { setUpBackend } from '../../support/backend';
import {
  exportLog,
  getVisibleText,
  parseCsv,
  startLogExport,
  waitForSharedFile,
} from '../../support/exportSteps';
import { openLog, postNote, selectLogFilter } from '../../support/logSteps';
import { signUpWithCustomer } from '../../support/trapSteps';
import { pressButton } from '../../support/userActions';

const backend = setUpBackend();

async function openLogWithEntries(entryCount: number) {
  const { account, customerId } = await signUpWithCustomer(backend);
  await createTraps(account, customerId, entryCount);
  return openLog(backend, account);
}

describe('text that looks like markup or a formula', () => {
  const name = 'Bäckerei Ørsted </style><script>';
  const note = 'He said "sealed", twice\n<script>alert(1)</script> & left';

  beforeEach(async () => {
    const account = await backend.signUp();
    const { id: customerId } = await account.createCustomer({ name });
    await account.createTrap({ customerId, label: '=1+1' });
    await postNote(account, customerId, note);
    await openLog(backend, account);
    await selectLogFilter('customer', name);
  });

  it('stays text in the CSV', async () => {
    const rows = parseCsv((await exportLog('CSV')).text);
    expect(rows).toContainEqual(
      expect.objectContaining({
        customer: name,
        text: expect.stringContaining(note),
      })
    );
    expect(rows).toContainEqual(expect.objectContaining({ trap: "'=1+1" }));
  });

  it('stays text in the PDF', async () => {
    const { text: html } = await exportLog('PDF');
    expect(html).not.toContain('<script');
    [name, note, '=1+1 added'].forEach(text =>
      expect(getVisibleText(html)).toContain(text)
    );
  });
});

it('leaves a moved trap’s later entries out of its former customer’s export', async () => {
  const { account, customerId } = await signUpWithCustomer(backend);
  const trap = await account.createTrap({ customerId });
  const mill = await account.createCustomer({ name: 'Northfield Grain' });
  await account.api.patch(`/traps/${trap.id}`, { customerId: mill.id });
  await account.postEvent({ hardwareId: trap.hardwareId });
  await openLog(backend, account);

  await selectLogFilter('customer', 'Harbour Bakery');
  const { text } = await exportLog('CSV');

  expect(text).toContain('T-01 added');
  expect(text).not.toMatch(/activated|Northfield/);
});

it('prints every entry up to the row limit, with a table header on each page', async () => {
  await openLogWithEntries(MAX_PDF_ROW_COUNT);
  const { text: html } = await exportLog('PDF');
  const pages = html.split('class="new-page"');

  expect(html.match(/B-\d+ added/g)).toHaveLength(MAX_PDF_ROW_COUNT);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.every(page => page.includes('<thead>'))).toBe(true);
});

it('offers a whole CSV in place of a PDF above the row limit', async () => {
  await openLogWithEntries(MAX_PDF_ROW_COUNT + 1);
  await startLogExport('PDF');
  await screen.findByText(/^A PDF holds up to 2,000 entries/);

  await pressButton('Export CSV instead');

  expect(parseCsv((await waitForSharedFile()).text)).toHaveLength(
    MAX_PDF_ROW_COUNT + 1
  );
});

it('says that export needs a connection while offline', async () => {
  const app = await openLogWithEntries(1);
  app.device.setOnline(false);
  await screen.findByText(/^Offline/);
  await pressButton('Export');
  expect(
    await screen.findByText('Export needs a connection')
  ).toBeOnTheScreen();
});

describe('a CSV download', () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');

  beforeEach(() => openLogWithEntries(1));

  it('is not shared when it is interrupted', async () => {
    downloadFile.mockRejectedValueOnce(new Error('unexpected end of stream'));
    await startLogExport('CSV');
    await screen.findByText(/^No connection to the server/);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('is not shared when it holds a captive portal’s page', async () => {
    const page = new File('file:///cache/portal');
    page.write('<!doctype html><title>Guest Wi-Fi</title>');
    downloadFile.mockResolvedValueOnce(page);
    await startLogExport('CSV');
    await screen.findByText(/If this Wi-Fi has a sign-in page/);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('shows its progress and stops on Cancel', async () => {
    downloadFile.mockImplementationOnce((_url, _file, options) => {
      options?.onProgress?.({ bytesWritten: 48_000, totalBytes: -1 });
      return new Promise(() => undefined);
    });
    await startLogExport('CSV');
    await screen.findByText('48 kB downloaded…');

    await pressButton('Cancel');

    await screen.findByRole('button', { name: /^CSV,/ });
    expect(downloadFile.mock.lastCall?.[2]?.signal?.aborted).toBe(true);
  });
});
