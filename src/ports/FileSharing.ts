export type FileType = 'json' | 'pdf';

/** A temporary file on its way out of the app. */
export interface OutgoingFile {
  /** From `createTemporaryFile`, or from `PdfPrinter`. */
  uri: string;
  /** The name that the patient sees, with its extension and without a path separator. */
  name: string;
  type: FileType;
}

export interface TemporaryFile {
  uri: string;
  /** Throws when the disk is full. */
  appendText(text: string): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the whole file as UTF-8. */
  readText(): Promise<string>;
}

/** Hands files to other apps and takes files from them. */
export interface FileSharing {
  createTemporaryFile(): TemporaryFile;
  /** Opens the share sheet. It also resolves on cancel, so it does not prove that the file went anywhere. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Asks for a directory and writes a new file there. Rejects when the write fails. */
  saveFile(file: OutgoingFile): Promise<'saved' | 'canceled'>;
  /** Resolves to `undefined` on cancel. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Removes the exports, printed PDFs and picked copies that were last written before `cutoff`, or all of them. */
  removeTemporaryFiles(cutoff?: Date): Promise<void>;
}
