import { render, screen } from '@testing-library/react-native';

import { createFakePorts } from '../../dev/fakes';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { App } from '../../src/App';
import { addFluidEntry } from '../../src/services/fluid.service';
import { createTestRuntime, restartRuntime } from '../support/createTestRuntime';
import { moveClock, pressControl, renderApp, typeText } from '../support/renderApp';

const NEXT_MINUTE = '2027-01-12T17:21:00-05:00';

describe('full disk', () => {
  it('keeps the form open with its values', async () => {
    const runtime = await renderApp({ link: '/fluid/new' });
    await typeText('Amount', '180');
    runtime.ports.keyValueStore.remainingWriteCount = 0;
    await pressControl('Save');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('180');
  });

  it('saves once when Save is pressed again after space is freed', async () => {
    const runtime = await renderApp({ link: '/fluid/new' });
    await typeText('Amount', '180');
    runtime.ports.keyValueStore.remainingWriteCount = 1;
    await pressControl('Save');
    runtime.ports.keyValueStore.remainingWriteCount = Infinity;
    await pressControl('Save');
    expect(runtime.records.list('fluidEntry')).toMatchObject([{ ml: 180 }]);
  });

  it('opens and shows the records', async () => {
    const runtime = createTestRuntime();
    addFluidEntry(runtime, 100);
    runtime.ports.keyValueStore.remainingWriteCount = 0;
    await renderApp({ runtime: restartRuntime(runtime) });
    expect(screen.getByRole('img', { name: /^100 of 1,500 mL/ })).toBeOnTheScreen();
  });
});

describe('data from a newer schema version', () => {
  it('asks for an update and writes nothing', () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const ports = createFakePorts(new FakeClock(new Date()));
    ports.keyValueStore.entries.set('meta/schemaVersion', '99');
    render(<App ports={ports} />);
    consoleError.mockRestore();
    expect(screen.getByText('Update Renday to continue')).toBeOnTheScreen();
    expect(ports.keyValueStore.writtenByteCount).toBe(0);
  });
});

describe('time zone change', () => {
  async function changeTimeZone(link?: string) {
    const runtime = await renderApp({ link });
    runtime.ports.device.isTimeZoneChanged = true;
    await moveClock(runtime, NEXT_MINUTE);
    return runtime.ports.device;
  }

  it('reloads the app', async () => {
    expect((await changeTimeZone()).reloadCount).toBe(1);
  });

  it('postpones the reload until the open form closes', async () => {
    const device = await changeTimeZone('/fluid/new');
    expect(device.reloadCount).toBe(0);
    await pressControl('Close');
    expect(device.reloadCount).toBe(1);
  });
});

describe('malformed deep link', () => {
  it.each(['/no/such/page', '/fluid/%E0%A4%A', '/fluid/new/../../x'])('opens Home for %s', async (link) => {
    await renderApp({ link });
    expect(screen.getByRole('heading', { name: 'Hello, Sam' })).toBeOnTheScreen();
  });

  it('ignores query parameters and writes no record', async () => {
    const runtime = await renderApp({ link: '/fluid/new?ml=500&entryId=missing' });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(runtime.records.list('fluidEntry')).toEqual([]);
  });
});
