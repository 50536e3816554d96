import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_PT, PAGE_MARGIN_STYLE, PAGE_SIZE_PT } from '@/theme/page';
import { createTaskQueue } from '@/utils/async/taskQueue';

import { getExportFile } from './files';

export interface Printer {
  /** Lays out `html` on A4 pages with margins, and resolves to the PDF's URI. */
  printToFile: (html: string, fileName: string) => Promise<string>;
}

const margins = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

// Concurrent prints hang on Android, and a cancelled export cannot stop its print.
const enqueuePrint = createTaskQueue();

export const nativePrinter: Printer = {
  printToFile: (html, fileName) =>
    enqueuePrint(async () => {
      const { uri } = await printToFileAsync({
        ...PAGE_SIZE_PT,
        // Android ignores `margins` and takes them from CSS.
        ...(Platform.OS === 'ios'
          ? { html, margins }
          : { html: html + PAGE_MARGIN_STYLE }),
        // Android would otherwise apply the phone's text size to the document.
        textZoom: 100,
      });
      const file = getExportFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      return file.uri;
    }),
};
