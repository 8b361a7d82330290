import type { OutgoingFile, PickedFile } from '../../src/ports/FileSharing';
import { FakeFileSharing, type DeliveredFile } from '../fakes/FakeFileSharing';

function openFileInput(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Sharing and saving both download the file. */
export class BrowserFileSharing extends FakeFileSharing {
  override async pickFile(): Promise<PickedFile | undefined> {
    if (this.behavior !== 'succeed') return super.pickFile();
    const file = await openFileInput();
    return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
  }

  protected override deliverFile(file: OutgoingFile, method: DeliveredFile['method']): DeliveredFile {
    const delivered = super.deliverFile(file, method);
    const link = document.createElement('a');
    link.href =
      delivered.text === undefined
        ? file.uri
        : URL.createObjectURL(new Blob([delivered.text], { type: 'application/json' }));
    link.download = file.name;
    link.click();
    return delivered;
  }
}
