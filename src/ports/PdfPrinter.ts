export interface PrintJob {
  /** A complete document that sets its own page breaks and margins. */
  html: string;
  /** In points. */
  paper: { width: number; height: number };
}

export interface PdfPrinter {
  /** Resolves to the URI of a temporary PDF file, which `FileSharing.removeTemporaryFiles` removes. */
  createPdf(job: PrintJob): Promise<string>;
  /** Opens the system's print dialog. It also resolves on cancel. */
  printDocument(job: PrintJob): Promise<void>;
}
