import { isUnusualFluidLimit } from './unusualFluidLimit';

it.each([
  [0, false],
  [1, true],
  [499, true],
  [500, false],
])('isUnusualFluidLimit(%i) returns %s', (limitMl, expected) => {
  expect(isUnusualFluidLimit(limitMl)).toBe(expected);
});
