import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing, FileType, OutgoingFile, PickedFile, TemporaryFile } from '../ports/FileSharing';

const TYPE_IDENTIFIERS: Record<FileType, { mimeType: string; UTI: string }> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

/** Mail apps and some Android providers label a JSON file as text or as binary data. */
const PICKABLE_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream'];

const OUTGOING_DIRECTORY_NAME = 'Outgoing';
/** expo-print and expo-document-picker choose the last two names. */
const TEMPORARY_DIRECTORY_NAMES = [OUTGOING_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** The codes of a dismissed directory picker on iOS and on Android. */
const CANCELLATION_CODES: readonly unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Each file gets its own directory, so that a second share never overwrites a file that is being read. */
function createOutgoingDirectory(): Directory {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

async function pickDirectory(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
      return undefined;
    throw error;
  }
}

/** iOS refuses to create a file whose name exists. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    candidate = name.replace(/(\.\w+)?$/, `-${copyNumber}$1`);
  }
  return candidate;
}

export class ExpoFileSharing implements FileSharing {
  createTemporaryFile(): TemporaryFile {
    const file = new File(createOutgoingDirectory(), 'content');
    file.create();
    return { uri: file.uri, appendText: (text) => file.write(text, { append: true }) };
  }

  async shareFile({ uri, name, type }: OutgoingFile): Promise<void> {
    const namedCopy = new File(createOutgoingDirectory(), name);
    await new File(uri).copy(namedCopy);
    await shareAsync(namedCopy.uri, TYPE_IDENTIFIERS[type]);
  }

  async saveFile({ uri, name, type }: OutgoingFile): Promise<'saved' | 'canceled'> {
    const directory = await pickDirectory();
    if (!directory) return 'canceled';

    const bytes = await new File(uri).bytes();
    const target = directory.createFile(findUnusedName(directory, name), TYPE_IDENTIFIERS[type].mimeType);
    try {
      target.write(bytes);
    } catch (error) {
      // A partial file would pass for a backup.
      target.delete();
      throw error;
    }
    return 'saved';
  }

  async pickFile(): Promise<PickedFile | undefined> {
    const { assets } = await getDocumentAsync({ type: PICKABLE_MIME_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const copy = new File(asset.uri);
    return { name: asset.name, sizeBytes: copy.size, readText: () => copy.text() };
  }

  async removeTemporaryFiles(cutoff?: Date): Promise<void> {
    const entries = TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .flatMap((directory) => directory.list());
    for (const entry of entries) {
      if (!cutoff || (entry.info().modificationTime ?? 0) < cutoff.getTime()) entry.delete();
    }
  }
}
