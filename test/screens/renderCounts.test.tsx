import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { Row } from '../../src/components/Row';
import { ToastHost } from '../../src/components/ToastHost';
import { getRangeEndingOn } from '../../src/lib/dates';
import { FluidCard } from '../../src/screens/home/components/FluidCard';
import { getToday } from '../../src/services/clock.service';
import { createTestRuntime } from '../support/createTestRuntime';
import { getControl, renderVisit, type Visit } from '../support/navigation';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

type Element = typeof screen.root;

/** An 844-point window and FlashList's draw distance hold this many of the 64-point rows of setupPhone.js. */
const MAX_MOUNTED_ROW_COUNT = 22;

/** Longer than the reconcilers' delay, and shorter than the toast's duration. */
const SETTLE_DURATION_MS = 5000;

function listElementsUnder(parent: Element) {
  return parent.findAll((element) => element !== parent);
}

/** A component that renders again gives each of its children a new `props` object. */
async function listElementsWithNewProps(runAction: () => Promise<void>) {
  const propsBefore = new Map(
    listElementsUnder(screen.UNSAFE_root).map((element) => [element, element.props]),
  );
  await runAction();
  return listElementsUnder(screen.UNSAFE_root).filter(
    (element) => propsBefore.get(element) !== element.props,
  );
}

function getComponentName({ type }: Element) {
  return typeof type === 'string' ? type : (type.displayName ?? type.name);
}

it.each([
  ['at once', 0],
  ['after the reconcilers have run', SETTLE_DURATION_MS],
])('re-renders only the fluid card and the toast for a fluid tap, %s', async (_moment, durationMs) => {
  await renderApp({ scenario: 'pd-manual' });
  await advanceTimers(SETTLE_DURATION_MS);

  const changedElements = await listElementsWithNewProps(async () => {
    fireEvent.press(getControl('Add 100 mL'));
    await advanceTimers(durationMs);
  });

  const expectedElements = [FluidCard, ToastHost].flatMap((type) =>
    listElementsUnder(screen.UNSAFE_getByType(type)),
  );
  expect(changedElements.length).toBeGreaterThan(0);
  expect(
    changedElements.filter((element) => !expectedElements.includes(element)).map(getComponentName),
  ).toEqual([]);
});

describe('a hidden tab', () => {
  async function openDoseHistoryThenHome() {
    const runtime = createTestRuntime({ scenario: 'pd-manual' });
    await renderVisit(runtime, { route: 'Meds', steps: ['History'] });
    await pressControl('Home', 'tab');
    return runtime;
  }

  it('runs no query when its records change', async () => {
    const runtime = await openDoseHistoryThenHome();
    const listRecords = jest.spyOn(runtime.records, 'list');
    await pressControl(/^Mark taken/);
    const historyQuery = expect.objectContaining({ from: getRangeEndingOn(getToday(runtime), 30).start });
    expect(listRecords).not.toHaveBeenCalledWith('doseEvent', historyQuery);
  });

  it('shows the change when it is selected again', async () => {
    await openDoseHistoryThenHome();
    await pressControl(/^Mark taken/);
    await pressControl('Meds', 'tab');
    expect(screen.getByRole('button', { name: 'Today, 5 taken' })).toBeOnTheScreen();
  });
});

it.each<Visit>([
  { route: 'Dialysis' },
  { route: 'FluidLog' },
  { route: 'VitalReadings' },
  { route: 'Meds', steps: ['History'] },
  { route: 'Meds', steps: ['My meds', /^Sevelamer/, /^Dose history/] },
])('mounts only the visible rows of a long list: $route $steps', async (visit) => {
  await renderVisit(createTestRuntime({ scenario: 'pd-manual' }), visit);
  const list = screen.UNSAFE_getAllByType(FlashList).at(-1)!;
  const mountedRowCount = list.findAllByType(Row).length;

  expect(list.props.data.length).toBeGreaterThan(MAX_MOUNTED_ROW_COUNT);
  expect(mountedRowCount).toBeGreaterThan(0);
  expect(mountedRowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
