import { toLocalDate } from '../dates';
import { createDayLabels, createTimeLabels, filterByTime, toTimeBounds } from './timeAxis';

const listLabels = (start: string, end: string) => createTimeLabels(toTimeBounds({ start, end })).labels;

describe('filterByTime', () => {
  it('includes the first and the last minute of a range and excludes the next day', () => {
    const points = [
      { time: toLocalDate('2027-01-01', '00:00').getTime(), value: 1 },
      { time: toLocalDate('2027-01-10', '23:59').getTime(), value: 2 },
      { time: toLocalDate('2027-01-11', '00:00').getTime(), value: 3 },
    ];
    const bounds = toTimeBounds({ start: '2027-01-01', end: '2027-01-10' });
    expect(filterByTime(points, bounds)).toEqual(points.slice(0, 2));
  });
});

describe('createTimeLabels', () => {
  it('labels the start, middle and end of 30 days', () => {
    expect(listLabels('2026-12-14', '2027-01-12')).toEqual(['Dec 14', 'Dec 28', 'Jan 12']);
  });

  it('labels five years with months and years', () => {
    expect(listLabels('2022-01-13', '2027-01-12')).toEqual(['Jan 2022', 'Jul 2024', 'Jan 2027']);
  });

  it('omits the middle label for two days', () => {
    expect(listLabels('2027-01-11', '2027-01-12')).toEqual(['Jan 11', 'Jan 12']);
  });

  it('centers one label when min equals max', () => {
    const time = toLocalDate('2027-01-12').getTime();
    expect(createTimeLabels({ min: time, max: time })).toEqual({ labels: ['Jan 12'], layout: 'columns' });
  });
});

describe('createDayLabels', () => {
  it('labels each of 7 days with its weekday', () => {
    expect(createDayLabels({ start: '2027-01-06', end: '2027-01-12' }).labels.join('')).toBe('WTFSSMT');
  });

  it('labels 8 days with dates', () => {
    expect(createDayLabels({ start: '2027-01-05', end: '2027-01-12' }).labels).toEqual([
      'Jan 5',
      'Jan 8',
      'Jan 12',
    ]);
  });
});
