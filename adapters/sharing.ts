import { shareAsync } from 'expo-sharing';

export type ExportFormat = 'csv' | 'pdf';

export interface ExportFile {
  uri: string;
  name: string;
  format: ExportFormat;
}

export interface SharingAdapter {
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  shareFile: (file: ExportFile) => Promise<void>;
}

const typesByFormat = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export const nativeSharing: SharingAdapter = {
  shareFile: ({ uri, name, format }) =>
    shareAsync(uri, { ...typesByFormat[format], dialogTitle: name }),
};
