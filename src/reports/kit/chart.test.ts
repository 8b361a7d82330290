import { toLocalDate } from '../../lib/dates';
import { createBarChart, createLineChart } from './chart';

const CHART = { label: 'Chart', range: { start: '2027-01-01', end: '2027-01-31' } };

describe('report charts', () => {
  it('spaces points by their dates', () => {
    const points = ['01', '02', '31'].map((day) => ({
      time: toLocalDate(`2027-01-${day}`).getTime(),
      value: 70,
    }));

    const { markup } = createLineChart(CHART, [{ label: 'Weight', points }]).content;

    const coordinates = /points="([^"]+)"/.exec(markup)![1]!.split(' ');
    const [first, second, last] = coordinates.map(parseFloat) as [number, number, number];
    expect((second - first) / (last - first)).toBeCloseTo(1 / 30, 3);
  });

  it('draws a bar for a logged zero and none for a missing day', () => {
    const days = [
      { date: '2027-01-01', value: 0 },
      { date: '2027-01-20', value: -200 },
    ];

    const { markup } = createBarChart(CHART, { label: 'UF', days }).content;

    expect(markup.match(/<rect/g)).toHaveLength(2);
  });
});
