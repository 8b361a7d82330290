import { createFileName } from './fileName';

describe('createFileName', () => {
  it.each([
    ['José O’Neil-Díaz', 'Report - José ONeil-Díaz - 2027.pdf'],
    ['山田 太郎', 'Report - 山田 太郎 - 2027.pdf'],
    ['../Ann/Lee: #1?\n', 'Report - Ann Lee 1 - 2027.pdf'],
    ['😀', 'Report - 2027.pdf'],
    ['山'.repeat(200), `Report - ${'山'.repeat(40)} - 2027.pdf`],
  ])('gives a safe name for %j', (patientName, expected) => {
    expect(createFileName('Report', patientName, '2027')).toBe(expected);
  });
});
