import { font, libraries } from '../../assets/licenses/libraries.json';
import { LOINC_NOTICE } from '../../assets/licenses/loinc';

export interface LicenseEntry {
  name: string;
  license: string;
  text?: string;
}

export const CONTENT_LICENSES: readonly LicenseEntry[] = [
  font,
  { name: 'LOINC', license: 'LOINC License', text: LOINC_NOTICE },
];
export const LIBRARY_LICENSES: readonly LicenseEntry[] = libraries;

export function findLicense(name: string): LicenseEntry | undefined {
  return [...CONTENT_LICENSES, ...LIBRARY_LICENSES].find((entry) => entry.name === name);
}

/** Drops ruled lines and joins hard-wrapped ones, so that each paragraph wraps at the width of the screen. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/-{4,}/g, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}
