import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import type { HtmlPreviewProps } from '../../src/ports/HtmlPreview';
import { addFluidEntry } from '../../src/services/fluid.service';
import { createTestRuntime, type TestRuntimeOptions } from '../support/createTestRuntime';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

function InspectableHtmlPreview({ label, ...props }: HtmlPreviewProps) {
  return <View aria-label={label} {...props} />;
}

async function openReports(link: string, options?: TestRuntimeOptions) {
  const runtime = createTestRuntime(options);
  runtime.ports.HtmlPreview = InspectableHtmlPreview;
  await renderApp({ runtime, link });
  await advanceTimers();
  return runtime;
}

describe('report preview', () => {
  it.each(['Share', 'Save'])('hands a named PDF to %s while lapsed', async (action) => {
    const { ports } = await openReports('/reports/snapshot', { entitlement: 'lapsed' });

    await pressControl(action);

    expect(ports.fileSharing.deliveredFiles).toMatchObject([
      { method: action.toLowerCase(), type: 'pdf', name: 'Caregiver snapshot - Sam Carter - 2027-01-12.pdf' },
    ]);
  });

  it('prints the previewed document once for a double press', async () => {
    const { ports } = await openReports('/reports/snapshot');

    fireEvent.press(screen.getByRole('button', { name: 'Print' }));
    await pressControl('Print');

    const { html } = screen.getByLabelText('Caregiver snapshot preview').props;
    expect(ports.pdfPrinter.printedJobs).toMatchObject([{ html }]);
  });

  it('does not confirm a canceled save', async () => {
    const { ports } = await openReports('/reports/snapshot');
    ports.fileSharing.behavior = 'cancel';

    await pressControl('Save');

    expect(screen.queryByText(/saved/)).toBeNull();
  });

  it.each(['pdfPrinter', 'fileSharing'] as const)('offers Retry when %s fails', async (portName) => {
    const { ports } = await openReports('/reports/snapshot');
    ports[portName].behavior = 'fail';
    await pressControl('Save');
    expect(screen.getByText('The report wasn’t saved')).toBeOnTheScreen();

    ports[portName].behavior = 'succeed';
    await pressControl('Retry');

    expect(screen.getByText('PDF saved')).toBeOnTheScreen();
  });

  it('offers Retry when the preview fails', async () => {
    await openReports('/reports/snapshot');
    fireEvent(screen.getByLabelText('Caregiver snapshot preview'), 'error');

    await pressControl('Retry');

    expect(screen.getByLabelText('Caregiver snapshot preview')).toBeOnTheScreen();
  });

  it('includes what was logged while another tab was open', async () => {
    const runtime = await openReports('/reports/snapshot');
    await pressControl('Home', 'tab');
    act(() => void addFluidEntry(runtime, 321));

    await pressControl('More', 'tab');
    await advanceTimers();

    expect(screen.getByLabelText('Caregiver snapshot preview').props.html).toContain('321 mL');
  });
});

describe('visit summary beside its options on a tablet', () => {
  beforeEach(() => {
    const window = { width: 1180, height: 820, scale: 2, fontScale: 1 };
    Dimensions.set({ window, screen: window });
  });

  it('does not offer Share until an excluded section has left the report', async () => {
    await openReports('/reports/visit');
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('switch', { name: 'Transplant' }));

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    await advanceTimers();
    expect(screen.getByLabelText('Visit summary preview').props.html).not.toContain('Transplant');
  });

  it('recovers from a failure when fewer days are chosen', async () => {
    await openReports('/reports/visit');
    fireEvent(screen.getByLabelText('Visit summary preview'), 'error');

    await pressControl('7 days', 'radio');

    expect(screen.getByLabelText('Visit summary preview')).toBeOnTheScreen();
  });
});

describe('visit summary options', () => {
  it('previews the chosen range and sections', async () => {
    await openReports('/reports/visit');
    await pressControl('7 days', 'radio');
    await pressControl('Transplant', 'switch');

    await pressControl('Preview');
    await advanceTimers();

    const { html } = screen.getByLabelText('Visit summary preview').props;
    expect(html).toContain('Jan 6, 2027 to Jan 12, 2027');
    expect(html).not.toContain('Transplant');
  });

  it('disables Preview when every section is off', async () => {
    await openReports('/reports/visit');

    for (const toggle of screen.getAllByRole('switch')) fireEvent.press(toggle);
    await advanceTimers();

    expect(screen.getByText('Turn on at least one section.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });
});
