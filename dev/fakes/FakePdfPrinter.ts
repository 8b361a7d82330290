import type { PdfPrinter, PrintJob } from '../../src/ports/PdfPrinter';

export class FakePdfPrinter implements PdfPrinter {
  behavior: 'succeed' | 'fail' = 'succeed';
  /** The job of each created PDF, by URI. */
  readonly createdPdfs = new Map<string, PrintJob>();
  readonly printedJobs: PrintJob[] = [];

  async createPdf(job: PrintJob): Promise<string> {
    this.throwIfFailing('createPdf');
    const uri = `memory:pdf-${this.createdPdfs.size + 1}`;
    this.createdPdfs.set(uri, job);
    return uri;
  }

  async printDocument(job: PrintJob): Promise<void> {
    this.throwIfFailing('printDocument');
    this.printedJobs.push(job);
  }

  private throwIfFailing(methodName: string): void {
    if (this.behavior === 'fail') throw new Error(`${methodName} failed: behavior is "fail"`);
  }
}
