import { useEffect, useRef, useState } from 'react';

import type { ExportFile } from '@/adapters/sharing';
import { useAdapters } from '@/contexts/AdaptersContext';
import type {
  ExportContext,
  ExportProgress,
} from '@/services/export/exportContext';

export interface ExportState {
  /** Null while no export runs. */
  progress: ExportProgress | null;
  error: unknown;
  cancelExport: () => void;
}

/** Runs one export at a time and opens the share sheet with its file. Unmounting cancels it. */
export function useExport() {
  const { files, printer, sharing } = useAdapters();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  /** Resolves to whether the file reached the share sheet. */
  async function runExport(
    createFile: (context: ExportContext) => Promise<ExportFile>
  ): Promise<boolean> {
    if (controllerRef.current) return false;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (newProgress: ExportProgress) => {
      if (!signal.aborted) setProgress(newProgress);
    };

    setError(null);
    onProgress({ step: 'preparing' });
    try {
      const file = await createFile({ files, printer, signal, onProgress });
      if (signal.aborted) return false;
      onProgress({ step: 'sharing' });
      await sharing.shareFile(file);
      return true;
    } catch (exportError) {
      if (!signal.aborted) setError(exportError);
      return false;
    } finally {
      // After a cancellation, the state may already belong to the next export.
      if (!signal.aborted) {
        controllerRef.current = null;
        setProgress(null);
      }
    }
  }

  return { progress, error, cancelExport, runExport };
}
