import { bindNumbers } from './bindNumbers';

it.each([
  ['Next dose, 6:30 PM', 'Next dose, 6:30_PM'],
  ['Sevelamer 800 mg', 'Sevelamer 800_mg'],
  ['73 bpm, 36.8 °C', '73_bpm, 36.8_°C'],
  ['Good until Feb 20', 'Good until Feb_20'],
  ['Done Dec 18, 2025', 'Done Dec_18, 2025'],
  ['(202) 555-0134 ext. 12', '(202) 555-0134 ext._12'],
  ['7 medications', '7 medications'],
  ['Sevelamer 0.25 mcg', 'Sevelamer 0.25_mcg'],
])('formats "%s" as "%s"', (text, expected) => {
  expect(bindNumbers(text).replaceAll('\u00a0', '_')).toBe(expected);
});
