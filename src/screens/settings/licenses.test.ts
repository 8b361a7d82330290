import { dependencies } from '../../../package.json';
import { findLicense, splitParagraphs } from './licenses';

it('lists a license for every runtime dependency (update with `npm run licenses`)', () => {
  expect(Object.keys(dependencies).filter((name) => !findLicense(name)?.license)).toEqual([]);
});

it('joins the wrapped lines of each paragraph', () => {
  expect(splitParagraphs('MIT\r\n\r\nPermission is\r\n  granted')).toEqual(['MIT', 'Permission is granted']);
});
