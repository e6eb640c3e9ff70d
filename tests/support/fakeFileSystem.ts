interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?(progress: { bytesWritten: number; totalBytes: number }): void;
}

function createInitialState() {
  return {
    /** File contents by URI. */
    files: new Map<string, string | Uint8Array>(),
    documentDirectory: 'file:///documents',
    freeBytes: 1e9,
    /** Runs when a download is half done. It may wait, or throw to interrupt the download. */
    onDownloadHalfway: async (): Promise<void> => undefined,
  };
}

/** The state of the device's disk behind the mock of expo-file-system. */
export const fakeFileSystem = {
  ...createInitialState(),
  reset() {
    Object.assign(fakeFileSystem, createInitialState());
  },
};

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists() {
    return this.listUris().length > 0;
  }

  get parentDirectory() {
    return new Entry(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  create() {}

  delete() {
    this.listUris().forEach((uri) => fakeFileSystem.files.delete(uri));
  }

  private listUris() {
    return [...fakeFileSystem.files.keys()].filter(
      (uri) => uri === this.uri || uri.startsWith(`${this.uri}/`),
    );
  }
}

class File extends Entry {
  static async downloadFileAsync(url: string, destination: File, { signal, onProgress }: DownloadOptions) {
    fakeFileSystem.files.set(destination.uri, 'partial');
    onProgress?.({ bytesWritten: 50, totalBytes: 100 });
    const abortion = new Promise((_, reject) =>
      signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
    await Promise.race([fakeFileSystem.onDownloadHalfway(), abortion]);
    fakeFileSystem.files.set(destination.uri, url);
    return destination;
  }

  write(content: string | Uint8Array) {
    fakeFileSystem.files.set(this.uri, content);
  }

  async copy(destination: File) {
    destination.write(fakeFileSystem.files.get(this.uri)!);
  }

  async move(destination: File) {
    await this.copy(destination);
    this.delete();
  }
}

export const fileSystemModule = {
  File,
  Directory: Entry,
  Paths: {
    cache: new Entry('file:///cache'),
    get document() {
      return new Entry(fakeFileSystem.documentDirectory);
    },
    get availableDiskSpace() {
      return fakeFileSystem.freeBytes;
    },
  },
};
