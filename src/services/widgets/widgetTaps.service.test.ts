import { createTestRuntime, type TestRuntime } from '../../../test/support/createTestRuntime';
import { registerWidgetHandler } from './widgetTaps.service';

/** Runs with no React tree, as Android's headless task does. */
async function tapWidget({ ports }: TestRuntime) {
  registerWidgetHandler(ports);
  await ports.widgetHost.sendEvent({ type: 'addFluid', ml: 250 });
  return ports.widgetHost.timeline?.[0].cards.FluidToday;
}

it('logs a drink with source "widget"', async () => {
  const runtime = createTestRuntime();
  await tapWidget(runtime);
  expect(runtime.records.list('fluidEntry')).toMatchObject([{ ml: 250, source: 'widget' }]);
});

it('publishes the new total before the handler settles', async () => {
  expect(await tapWidget(createTestRuntime())).toMatchObject({ headline: '250 mL', detail: '1,250 mL left' });
});

it('logs nothing and shows the paused state while lapsed', async () => {
  const card = await tapWidget(createTestRuntime({ entitlement: 'lapsed' }));
  expect(card).toMatchObject({ headline: '0 mL', footer: 'Logging is paused' });
});

it('shows that the tap was not saved when the disk is full', async () => {
  const runtime = createTestRuntime();
  runtime.ports.keyValueStore.remainingWriteCount = 0;
  expect(await tapWidget(runtime)).toMatchObject({ headline: '0 mL', footer: 'Last tap not saved' });
});

it('logs nothing before setup', async () => {
  const runtime = createTestRuntime({ scenario: 'fresh-install' });
  await tapWidget(runtime);
  expect(runtime.records.list('fluidEntry')).toEqual([]);
});
