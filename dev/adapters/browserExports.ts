import type { FileAdapter } from '@/adapters/files';
import type { Printer } from '@/adapters/printer';
import type { SharingAdapter } from '@/adapters/sharing';
import { PAGE_MARGIN_STYLE } from '@/theme/page';

const PRINT_FRAME_ID = 'print-frame';

export const browserFiles: FileAdapter = {
  async downloadFile({ url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok)
      throw new Error(`${url} returned status ${response.status}`);
    const blob = await response.blob();
    onProgress(blob.size);
    return URL.createObjectURL(blob);
  },

  async readFirstBytes(uri, byteCount) {
    const blob = await (await fetch(uri)).blob();
    return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
  },
};

/** A page cannot write a PDF, so the file holds HTML, and sharing it opens the print dialog. */
export const browserPrinter: Printer = {
  printToFile: async html =>
    URL.createObjectURL(
      new Blob([html, PAGE_MARGIN_STYLE], { type: 'text/html' })
    ),
};

function openPrintDialog(uri: string) {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: PRINT_FRAME_ID, src: uri, hidden: true });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

function saveFile(uri: string, name: string) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
}

export const browserSharing: SharingAdapter = {
  shareFile: async ({ uri, name, format }) =>
    format === 'pdf' ? openPrintDialog(uri) : saveFile(uri, name),
};
