import { t } from '../../src/i18n';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';
import { listPageTexts } from '../support/reports';

// e2e/reports.spec.ts prints the same document in Chromium and counts the pages of the PDF.
it('creates a one-page caregiver PDF that includes the disclaimer', async () => {
  const { ports } = await renderApp({ scenario: 'pd-manual', link: '/reports' });

  await pressControl('Caregiver snapshot');
  await advanceTimers();
  await pressControl('Share');

  const job = ports.pdfPrinter.createdPdfs.get(ports.fileSharing.deliveredFiles[0]!.uri)!;
  expect(listPageTexts(job)).toEqual([expect.stringContaining(t('common.disclaimer'))]);
});
