import type { Report } from '../../reports/kit/document';
import type { Runtime } from '../runtime';

export const DELIVERY_METHODS = ['share', 'print', 'save'] as const;
export type DeliveryMethod = (typeof DELIVERY_METHODS)[number];

/** Resolves to true only for a completed save, because the share and print dialogs report no outcome. */
export async function deliverReport(
  runtime: Runtime,
  report: Report,
  method: DeliveryMethod,
): Promise<boolean> {
  const { pdfPrinter, fileSharing } = runtime.ports;
  if (method === 'print') {
    await pdfPrinter.printDocument(report);
    return false;
  }
  const file = { uri: await pdfPrinter.createPdf(report), name: report.fileName, type: 'pdf' as const };
  if (method === 'save') return (await fileSharing.saveFile(file)) === 'saved';
  await fileSharing.shareFile(file);
  return false;
}
