import type { PrintJob } from '../../src/ports/PdfPrinter';
import { FakePdfPrinter } from '../fakes/FakePdfPrinter';
import { createImagePdf } from './createImagePdf';

export class BrowserPdfPrinter extends FakePdfPrinter {
  override async createPdf(job: PrintJob): Promise<string> {
    await super.createPdf(job);
    return URL.createObjectURL(await createImagePdf(job));
  }

  override async printDocument(job: PrintJob): Promise<void> {
    await super.printDocument(job);
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: job.html });
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  }
}
