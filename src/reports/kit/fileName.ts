import { splitCharacters } from './textMetrics';

/** In UTF-16 code units, each at most 3 bytes in UTF-8. File systems allow 255 bytes for the whole name. */
const MAX_PATIENT_NAME_LENGTH = 40;

/** Letters, accents and digits are safe in file names, and in the file URIs that contain them. */
const UNSAFE_PATTERN = /[^\p{L}\p{M}\p{N}-]+/gu;

/** Returns a name such as "Visit summary - Maria Lopez - 2027-01-01 to 2027-01-10.pdf". */
export function createFileName(title: string, patientName: string, dateText: string): string {
  let safeName = '';
  for (const character of splitCharacters(
    patientName.replace(/['’]/g, '').replace(UNSAFE_PATTERN, ' ').trim(),
  )) {
    if (safeName.length + character.length > MAX_PATIENT_NAME_LENGTH) break;
    safeName += character;
  }
  return `${[title, safeName.trim(), dateText].filter(Boolean).join(' - ')}.pdf`;
}
