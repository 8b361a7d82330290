import { createStepPath, listSteps } from './steps';

const identity = (value: number) => value;

describe('listSteps', () => {
  it('returns the values in force within timeBounds', () => {
    const points = [0, 5, 15, 30].map((time, index) => ({ time, value: 70 + index }));
    expect(listSteps(points, { min: 10, max: 20 })).toEqual([
      { start: 10, end: 15, value: 71 },
      { start: 15, end: 20, value: 72 },
    ]);
  });
});

describe('createStepPath', () => {
  const firstStep = { start: 0, end: 1, value: 5 };

  it('joins adjacent steps with a vertical segment', () => {
    expect(createStepPath([firstStep, { start: 1, end: 2, value: 7 }], identity, identity)).toBe(
      'M0 5H1V7H2',
    );
  });

  it('leaves a gap between steps that are not adjacent', () => {
    expect(createStepPath([firstStep, { start: 2, end: 3, value: 7 }], identity, identity)).toBe(
      'M0 5H1M2 7H3',
    );
  });
});
