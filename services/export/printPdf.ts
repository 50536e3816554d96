import type { ExportFile } from '@/adapters/sharing';
import type { Html } from '@/utils/html';

import type { ExportContext } from './exportContext';

export async function printPdf(
  document: Html,
  baseName: string,
  { printer, onProgress }: ExportContext
): Promise<ExportFile> {
  onProgress({ step: 'printing' });
  const name = `${baseName}.pdf`;
  return {
    name,
    format: 'pdf',
    uri: await printer.printToFile(document.markup, name),
  };
}
