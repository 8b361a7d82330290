import { getInitials } from './careContact';

describe('getInitials', () => {
  it.each([
    ['Alex Rivera', 'AR'],
    ['Dr. Priya Raman, MD', 'PR'],
    ['Dana Okafor (evenings)', 'DO'],
    ['maria de la cruz', 'MC'],
    ['Pharmacy', 'P'],
    ['Nurse', 'N'],
    ['𠮷田', '𠮷'],
  ])('abbreviates %s as %s', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
