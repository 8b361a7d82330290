import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { ExpoFileSharing } from './ExpoFileSharing';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileSharing = new ExpoFileSharing();

function createOutgoingFile() {
  const { uri, appendText } = fileSharing.createTemporaryFile();
  appendText('{"a":');
  appendText('1}');
  return { uri, name: 'export.json', type: 'json' } as const;
}

function createDirectory(parent: Directory, name: string) {
  const directory = new Directory(parent, name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function chooseDirectory(name: string) {
  const directory = createDirectory(Paths.document, name);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it('shares a copy that has the name and the appended text', async () => {
    await fileSharing.shareFile(createOutgoingFile());
    const shared = new File(jest.mocked(shareAsync).mock.lastCall![0]);
    expect([shared.name, await shared.text()]).toEqual(['export.json', '{"a":1}']);
  });

  it('passes the MIME type and the UTI', async () => {
    await fileSharing.shareFile({ ...createOutgoingFile(), type: 'pdf' });
    expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });
});

describe('saveFile', () => {
  it('writes the file to the chosen directory', async () => {
    const directory = chooseDirectory('first');
    await fileSharing.saveFile(createOutgoingFile());
    expect(await new File(directory, 'export.json').text()).toBe('{"a":1}');
  });

  it('numbers the name when it is in use', async () => {
    const directory = chooseDirectory('second');
    await fileSharing.saveFile(createOutgoingFile());
    await fileSharing.saveFile(createOutgoingFile());
    expect(
      directory
        .list()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['export-2.json', 'export.json']);
  });

  it('leaves no partial file when the write fails', async () => {
    const directory = chooseDirectory('full');
    const file = createOutgoingFile();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await expect(fileSharing.saveFile(file)).rejects.toThrow('No space');
    expect(directory.list()).toEqual([]);
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'resolves to "canceled" for %s',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(Object.assign(new Error(code), { code }));
      expect(await fileSharing.saveFile(createOutgoingFile())).toBe('canceled');
    },
  );
});

describe('pickFile', () => {
  it('returns the name and the size of the picked file', async () => {
    const assets = [{ ...createOutgoingFile(), lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    expect(await fileSharing.pickFile()).toMatchObject({ name: 'export.json', sizeBytes: 7 });
  });

  it('returns undefined on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await fileSharing.pickFile()).toBeUndefined();
  });
});

describe('removeTemporaryFiles', () => {
  it.each([
    ['removes a PDF that was written before cutoff', 999, false],
    ['keeps a PDF that was written after cutoff', 1001, true],
  ])('%s', async (_title, modificationTime, isKept) => {
    const pdf = createDirectory(Paths.cache, 'Print').createFile(`${modificationTime}.pdf`, null);
    jest.spyOn(File.prototype, 'info').mockReturnValue({ exists: true, modificationTime });
    await fileSharing.removeTemporaryFiles(new Date(1000));
    expect(pdf.exists).toBe(isKept);
  });

  it('removes every export when there is no cutoff', async () => {
    const { uri } = createOutgoingFile();
    await fileSharing.removeTemporaryFiles();
    expect(new File(uri).exists).toBe(false);
  });
});
