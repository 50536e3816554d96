import { waitFor } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { pressButton } from './userActions';

beforeEach(() => jest.mocked(shareAsync).mockClear());

/** The first file that reached the share sheet. A PDF's `text` is the printed HTML. */
export async function waitForSharedFile() {
  const [uri, options] = await waitFor(() => {
    const [call] = jest.mocked(shareAsync).mock.calls;
    if (!call) throw new Error('shareAsync was not called');
    return call;
  });
  return {
    name: uri.split('/').at(-1),
    mimeType: options?.mimeType,
    text: Buffer.from(new File(uri).bytesSync()).toString(),
  };
}

export async function startLogExport(format: 'CSV' | 'PDF') {
  await pressButton('Export');
  await pressButton(new RegExp(`^${format},`));
}

export async function exportLog(format: 'CSV' | 'PDF') {
  await startLogExport(format);
  return waitForSharedFile();
}

export function parseCsv(text: string): Record<string, string>[] {
  return parse(text, { bom: true, columns: true });
}

/** The text that a browser shows for `html`, whose entities are all numeric. */
export function getVisibleText(html: string): string {
  return html
    .replace(/<style>.*?<\/style>/gs, '')
    .replace(/(\s*<[^>]*>\s*)+/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));
}
