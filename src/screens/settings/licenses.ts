import { font, libraries } from '../../assets/licenses/libraries.json';

export interface LicenseEntry {
  name: string;
  license: string;
  text?: string;
}

export const CONTENT_LICENSES: readonly LicenseEntry[] = [font];
export const LIBRARY_LICENSES: readonly LicenseEntry[] = libraries;

export function findLicense(name: string): LicenseEntry | undefined {
  return [...CONTENT_LICENSES, ...LIBRARY_LICENSES].find((entry) => entry.name === name);
}

/** Joins hard-wrapped lines, so that each paragraph wraps at the width of the screen. */
export function splitParagraphs(text: string): string[] {
  return text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}
