import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { Circle, Path } from 'react-native-svg';

import type { LineChartProps, LinePoint, LineSeries } from '../../src/components/charts/chart';
import { DailyBarChart } from '../../src/components/charts/DailyBarChart';
import { LineChart } from '../../src/components/charts/LineChart';
import { RuntimeContext } from '../../src/contexts/runtime';
import { i18n } from '../../src/i18n';
import { getRangeEndingOn, listDates, toLocalDate } from '../../src/lib/dates';
import { updateProfile } from '../../src/services/profile.service';
import { saveRecord } from '../../src/services/records.service';
import { createTestRuntime } from '../support/createTestRuntime';
import { advanceTimers, pressControl, renderApp } from '../support/renderApp';

const TODAY = '2027-01-12';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const createPoint = (date: string, value: number): LinePoint => ({
  time: toLocalDate(date).getTime(),
  value,
});
const getChart = () => screen.getByRole('img');
const touchChart = (locationX: number) =>
  fireEvent(getChart(), 'responderGrant', { nativeEvent: { locationX } });

async function renderChart(chart: ReactElement) {
  render(
    <I18nextProvider i18n={i18n}>
      <RuntimeContext value={createTestRuntime()}>{chart}</RuntimeContext>
    </I18nextProvider>,
  );
  await advanceTimers();
}

describe('LineChart', () => {
  const points = [
    createPoint('2027-01-01', 72),
    createPoint('2027-01-02', 73),
    createPoint('2027-01-31', 71),
  ];

  function renderLineChart(linePoints: LinePoint[], props?: Partial<LineChartProps>) {
    const series = [{ label: 'Weight', tone: 'accent' as const, points: linePoints }];
    return renderChart(
      <LineChart label="Weight" series={series} formatValue={(kg) => `${kg} kg`} {...props} />,
    );
  }

  function listLineCoordinates() {
    const pathData: string = screen.UNSAFE_getByType(Path).props.d;
    return [...pathData.matchAll(/[ML] ?(\S+) (\S+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
  }

  it('draws January 2 at 1/30 of the line from January 1 to 31', async () => {
    await renderLineChart(points);
    const [first, second, last] = listLineCoordinates().slice(-3);
    expect((second!.x - first!.x) / (last!.x - first!.x)).toBeCloseTo(1 / 30);
  });

  it('changes a reference line at the x of a reading with the same time', async () => {
    const series: LineSeries[] = [
      { label: 'Weight', tone: 'accent', style: 'dots', points },
      { label: 'Target', tone: 'muted', style: 'reference', points: points.slice(1, 2) },
    ];
    await renderLineChart([], { series });
    const [, startX] = /^M(\S+)/.exec(screen.UNSAFE_getByType(Path).props.d)!;
    expect(Number(startX)).toBeCloseTo(screen.UNSAFE_getAllByType(Circle)[1]!.props.cx, 1);
  });

  it('draws two readings at one instant at finite coordinates', async () => {
    await renderLineChart([createPoint(TODAY, 70), createPoint(TODAY, 70)]);
    expect(screen.UNSAFE_getByType(Path).props.d).not.toMatch(/NaN|Infinity/);
  });

  it('draws at most 200 points of five years', async () => {
    const dates = listDates(getRangeEndingOn(TODAY, 1826));
    await renderLineChart(dates.map((date, index) => createPoint(date, 70 + Math.sin(index))));
    expect(listLineCoordinates().length).toBeLessThanOrEqual(200);
  });

  it('omits the points outside range', async () => {
    await renderLineChart(points, { range: { start: '2027-01-01', end: '2027-01-10' } });
    expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(2);
  });

  it('shows a line of text and no frame for one point', async () => {
    await renderLineChart(points.slice(0, 1));
    expect(screen.getByText('The chart appears with the next entry.')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  it('extends the value axis to the band', async () => {
    await renderLineChart(points, { band: { low: 60 } });
    expect(screen.getByText('60', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('extends the value axis to minimumValueBounds', async () => {
    await renderLineChart(points, { minimumValueBounds: { min: 60, max: 100 } });
    expect(screen.getByText('100', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('names each of several series in a legend', async () => {
    const series = ['Before', 'After'].map((label) => ({ label, tone: 'accent' as const, points }));
    await renderLineChart([], { series });
    expect(screen.getAllByText(/^(Before|After)$/)).toHaveLength(2);
  });

  it('has a spoken summary', async () => {
    await renderLineChart(points);
    expect(getChart()).toHaveAccessibleName(
      'Weight chart, Jan 1 to Jan 31. 3 values. Latest 71 kg, lowest 71 kg, highest 73 kg.',
    );
  });

  it('reads each earlier value through a screen reader action', async () => {
    await renderLineChart(points);
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'earlier' } });
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'earlier' } });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Sat, Jan 2, 73 kg');
  });

  it('shows the value nearest to a touch', async () => {
    await renderLineChart(points);
    touchChart(250);
    expect(screen.getByText('71 kg', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('hides the value 3 seconds after the touch ends', async () => {
    await renderLineChart(points);
    touchChart(250);
    fireEvent(getChart(), 'responderRelease');
    await advanceTimers(3000);
    expect(screen.queryByText('71 kg', INCLUDE_HIDDEN)).toBeNull();
  });
});

describe('DailyBarChart', () => {
  const bars = [
    { date: '2027-01-10', value: -150 },
    { date: TODAY, value: 0 },
  ];

  function renderBarChart(dayCount: number) {
    const range = getRangeEndingOn(TODAY, dayCount);
    return renderChart(
      <DailyBarChart label="UF" tone="dialysis" range={range} bars={bars} formatValue={String} />,
    );
  }

  it('draws a negative value below the axis, no bar for a gap and a minimal bar for 0', async () => {
    await renderBarChart(3);
    const items: { value: number }[] = screen.UNSAFE_getByType(GiftedBarChart).props.data;
    expect(items.map(({ value }) => Math.sign(value))).toEqual([-1, 0, 1]);
  });

  it('reads a gap as nothing logged', async () => {
    await renderBarChart(3);
    touchChart(140);
    expect(screen.getByText('Nothing logged', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('says that each bar of five years is an average', async () => {
    await renderBarChart(1826);
    expect(screen.getByText('Each bar averages up to 21 days')).toBeOnTheScreen();
  });

  it('shows a line of text when one day in range has a bar', async () => {
    await renderBarChart(2);
    expect(screen.getByText('The chart appears with the next day you log.')).toBeOnTheScreen();
  });
});

describe('fluid trend', () => {
  function createRuntimeWithDrinks(totalsMl: Record<string, number>) {
    const runtime = createTestRuntime();
    for (const [date, ml] of Object.entries(totalsMl)) {
      saveRecord(runtime, 'fluidEntry', { at: toLocalDate(date, '08:00').toISOString(), ml, source: 'app' });
    }
    return runtime;
  }

  it('averages the logged days before today', async () => {
    const runtime = createRuntimeWithDrinks({ '2027-01-08': 1000, '2027-01-11': 1400, [TODAY]: 100 });
    await renderApp({ runtime, link: '/fluid' });
    expect(screen.getByText('1,200 mL a day')).toBeOnTheScreen();
  });

  it('compares a past day with the limit in force on that day', async () => {
    const runtime = createRuntimeWithDrinks({ '2027-01-10': 1600, '2027-01-11': 1400 });
    updateProfile(runtime, { fluidLimitMl: 1000 });
    await renderApp({ runtime, link: '/fluid' });
    expect(screen.getByText('1 day over')).toBeOnTheScreen();
  });

  it('charts older days when the range is 30 days', async () => {
    await renderApp({
      runtime: createRuntimeWithDrinks({ '2026-12-20': 900, [TODAY]: 100 }),
      link: '/fluid',
    });
    await pressControl('30 days', 'radio');
    expect(screen.getByRole('img', { name: /^Daily fluid chart.* highest 900 mL/ })).toBeOnTheScreen();
  });
});
