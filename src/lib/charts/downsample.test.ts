import { downsamplePoints } from './downsample';

describe('downsamplePoints', () => {
  const points = Array.from({ length: 3650 }, (_, time) => ({ time, value: Math.sin(time) }));

  it('returns at most maxPointCount points', () => {
    expect(downsamplePoints(points, 200).length).toBeLessThanOrEqual(200);
  });

  it('keeps the first and the last point', () => {
    const result = downsamplePoints(points, 200);
    expect([result[0], result.at(-1)]).toEqual([points[0], points.at(-1)]);
  });

  it('keeps an adjacent maximum and minimum in time order', () => {
    const outliers = [
      { time: 1000, value: 9 },
      { time: 1001, value: -9 },
    ];
    const result = downsamplePoints([...points.slice(0, 1000), ...outliers, ...points.slice(1002)], 200);
    expect(result.filter(({ value }) => Math.abs(value) === 9)).toEqual(outliers);
  });

  it('returns every point when there are maxPointCount of them', () => {
    expect(downsamplePoints(points.slice(0, 200), 200)).toHaveLength(200);
  });
});
