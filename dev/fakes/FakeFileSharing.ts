import type { Clock } from '../../src/ports/Clock';
import type { FileSharing, OutgoingFile, PickedFile, TemporaryFile } from '../../src/ports/FileSharing';

export interface DeliveredFile extends OutgoingFile {
  method: 'share' | 'save';
  /** `undefined` for a file that `createTemporaryFile` did not create, such as a PDF. */
  text: string | undefined;
}

export class FakeFileSharing implements FileSharing {
  /** `fail` makes every write, share, save and pick throw. `cancel` dismisses the directory and file pickers. */
  behavior: 'succeed' | 'cancel' | 'fail' = 'succeed';
  readonly deliveredFiles: DeliveredFile[] = [];
  readonly temporaryFiles = new Map<string, { chunks: string[]; createdAt: Date }>();
  private fileToPick: PickedFile | undefined;
  private createdCount = 0;

  constructor(private readonly clock: Clock = { getNow: () => new Date() }) {}

  /** Sets what `pickFile` resolves to. */
  offerFile(text: string, overrides: Partial<PickedFile> = {}): void {
    this.fileToPick = {
      name: 'export.json',
      sizeBytes: text.length,
      readText: async () => text,
      ...overrides,
    };
  }

  createTemporaryFile(): TemporaryFile {
    const chunks: string[] = [];
    const uri = `memory:${(this.createdCount += 1)}`;
    this.temporaryFiles.set(uri, { chunks, createdAt: this.clock.getNow() });
    return {
      uri,
      appendText: (text) => {
        this.throwIfFailing('appendText');
        chunks.push(text);
      },
    };
  }

  async shareFile(file: OutgoingFile): Promise<void> {
    this.deliverFile(file, 'share');
  }

  async saveFile(file: OutgoingFile): Promise<'saved' | 'canceled'> {
    if (this.behavior === 'cancel') return 'canceled';
    this.deliverFile(file, 'save');
    return 'saved';
  }

  async pickFile(): Promise<PickedFile | undefined> {
    this.throwIfFailing('pickFile');
    return this.behavior === 'cancel' ? undefined : this.fileToPick;
  }

  async removeTemporaryFiles(cutoff?: Date): Promise<void> {
    for (const [uri, { createdAt }] of this.temporaryFiles) {
      if (!cutoff || createdAt < cutoff) this.temporaryFiles.delete(uri);
    }
  }

  protected deliverFile(file: OutgoingFile, method: DeliveredFile['method']): DeliveredFile {
    this.throwIfFailing(`${method}File`);
    const delivered = { ...file, method, text: this.temporaryFiles.get(file.uri)?.chunks.join('') };
    this.deliveredFiles.push(delivered);
    return delivered;
  }

  private throwIfFailing(methodName: string): void {
    if (this.behavior === 'fail') throw new Error(`${methodName} failed: behavior is "fail"`);
  }
}
