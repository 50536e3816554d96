import type { DownloadOptions } from 'expo-file-system';

const contentsByUri = new Map<string, Buffer>();

type PathPart = string | { uri: string };

function joinPath(parts: PathPart[]): string {
  return parts
    .map(part => (typeof part === 'string' ? part : part.uri))
    .join('/');
}

export const Paths = { cache: 'file:///cache' };
export const FileMode = { ReadOnly: 'r' };

export class Directory {
  readonly uri: string;
  readonly create = jest.fn();

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(parts);
  }
}

/** Keeps contents in memory, and downloads over real HTTP. */
export class File {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(parts);
  }

  static async downloadFileAsync(
    url: string,
    file: File,
    { headers, signal, onProgress }: DownloadOptions
  ) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`response has status ${response.status}`);
    const content = Buffer.from(await response.arrayBuffer());
    file.write(content);
    onProgress?.({ bytesWritten: content.length, totalBytes: -1 });
    return file;
  }

  write(content: string | Buffer) {
    contentsByUri.set(this.uri, Buffer.from(content));
  }

  bytesSync(): Buffer {
    const content = contentsByUri.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist`);
    return content;
  }

  async move(destination: File) {
    destination.write(this.bytesSync());
    contentsByUri.delete(this.uri);
  }

  open() {
    return {
      readBytes: (byteCount: number) => this.bytesSync().subarray(0, byteCount),
      close: jest.fn(),
    };
  }
}
