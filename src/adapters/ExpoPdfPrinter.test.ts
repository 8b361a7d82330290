import { printAsync, printToFileAsync } from 'expo-print';

import { ExpoPdfPrinter } from './ExpoPdfPrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const JOB = { html: '<!doctype html>', paper: { width: 595, height: 842 } };
const URI = 'file:///cache/Print/1.pdf';

describe('ExpoPdfPrinter', () => {
  const printer = new ExpoPdfPrinter();

  beforeEach(() => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: URI, numberOfPages: 1 });
    jest.mocked(printAsync).mockReset();
  });

  it('creates a PDF of the paper size with no margins and no text zoom', async () => {
    await expect(printer.createPdf(JOB)).resolves.toBe(URI);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: JOB.html,
      width: 595,
      height: 842,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  });

  it('prints the created PDF', async () => {
    await printer.printDocument(JOB);

    expect(printAsync).toHaveBeenCalledWith({ uri: URI });
  });

  it('resolves when the print dialog is dismissed', async () => {
    jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(printer.printDocument(JOB)).resolves.toBeUndefined();
  });

  it('rejects when printing fails', async () => {
    jest.mocked(printAsync).mockRejectedValue(new Error('job failed'));

    await expect(printer.printDocument(JOB)).rejects.toThrow('job failed');
  });
});
