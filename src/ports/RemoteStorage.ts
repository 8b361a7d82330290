export interface RemoteAccount {
  /** An HTTPS URL that ends with a slash. */
  address: string;
  username: string;
  password: string;
}

export interface RemoteFile {
  name: string;
  byteCount: number;
}

/** The app's flat directory in the patient's storage. Each method has a timeout and rejects with a `SyncError`. */
export interface RemoteDirectory {
  /** Creates the directory if needed. */
  listFiles(): Promise<RemoteFile[]>;
  /** Returns `undefined` when the file does not exist. */
  readFile(name: string): Promise<Uint8Array | undefined>;
  /** Creates the directory if needed. An interrupted call can leave a truncated file. */
  createFile(name: string, content: Uint8Array): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(name: string): Promise<void>;
}

export interface RemoteStorage {
  /** Makes no request. `signal` aborts the directory's current request and every later one. */
  openDirectory(account: RemoteAccount, signal?: AbortSignal): RemoteDirectory;
}
