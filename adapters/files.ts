import { Directory, File, FileMode, Paths } from 'expo-file-system';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface FileAdapter {
  /** Resolves to the file's URI. Rejects on an error status or an interrupted body. */
  downloadFile: (request: DownloadRequest) => Promise<string>;
  readFirstBytes: (uri: string, byteCount: number) => Promise<Uint8Array>;
}

/** In the cache, which the system empties: a receiving app may read the file long after sharing. */
export function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const nativeFiles: FileAdapter = {
  // Native code writes the body to disk, so its size does not matter to JavaScript.
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const file = await File.downloadFileAsync(url, getExportFile(fileName), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.uri;
  },

  async readFirstBytes(uri, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
};
