import type { Adapters } from '@/adapters/types';

export type ExportProgress =
  | { step: 'preparing' | 'printing' | 'sharing' }
  | { step: 'loading'; rowCount: number }
  | { step: 'downloading'; byteCount: number };

/** What each step of one export needs. */
export interface ExportContext extends Pick<Adapters, 'files' | 'printer'> {
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}
