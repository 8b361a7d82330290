import { printAsync, printToFileAsync } from 'expo-print';

import type { PdfPrinter, PrintJob } from '../ports/PdfPrinter';

/** iOS rejects with this code when the print dialog is dismissed. */
const CANCELED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export class ExpoPdfPrinter implements PdfPrinter {
  async createPdf({ html, paper }: PrintJob): Promise<string> {
    const { uri } = await printToFileAsync({
      html,
      width: paper.width,
      height: paper.height,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android otherwise applies the system font size, which would overflow the computed pages.
      textZoom: 100,
    });
    return uri;
  }

  /** Prints the PDF instead of the HTML, because `printAsync` accepts no `textZoom`. */
  async printDocument(job: PrintJob): Promise<void> {
    const uri = await this.createPdf(job);
    try {
      await printAsync({ uri });
    } catch (error) {
      const isCanceled = error instanceof Error && 'code' in error && error.code === CANCELED_ERROR_CODE;
      if (!isCanceled) throw error;
    }
  }
}
