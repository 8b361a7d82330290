import { z } from 'zod';

import { nameSchema, recordSchema } from '../record';

export const MAX_ADDRESS_LENGTH = 500;

/** In display order. */
export const CARE_ROLES = [
  'nephrologist',
  'dialysisNurse',
  'dietitian',
  'transplantCoordinator',
  'other',
] as const;
export type CareRole = (typeof CARE_ROLES)[number];

export const careContactSchema = recordSchema.extend({
  role: z.enum(CARE_ROLES),
  name: nameSchema,
  /** As the patient typed it. `parsePhoneNumber` extracts the digits. */
  phone: nameSchema.optional(),
  email: nameSchema.optional(),
  address: z.string().min(1).max(MAX_ADDRESS_LENGTH).optional(),
});
export type CareContact = z.infer<typeof careContactSchema>;

export type CallableContact = CareContact & { phone: string };

const URGENT_CALL_ROLES: readonly CareRole[] = [
  'dialysisNurse',
  'nephrologist',
  'transplantCoordinator',
  'dietitian',
  'other',
];

const TITLE_PATTERN = /^(dr|prof|mr|mrs|ms|mx|nurse)\.?$/i;

/** Orders by the role's index in `roles`, then by name. */
export function sortContacts(contacts: readonly CareContact[], roles: readonly CareRole[]): CareContact[] {
  return [...contacts].sort(
    (left, right) =>
      roles.indexOf(left.role) - roles.indexOf(right.role) || left.name.localeCompare(right.name),
  );
}

/** Returns the contact that a safety prompt offers to call. */
export function findUrgentContact(contacts: readonly CareContact[]): CallableContact | undefined {
  return sortContacts(contacts, URGENT_CALL_ROLES).find(
    (contact): contact is CallableContact => contact.phone !== undefined,
  );
}

/** Returns at most two characters, skipping titles and credentials: "Dr. Priya Raman, MD" gives "PR". */
export function getInitials(name: string): string {
  const words = name
    .replace(/(\S)\s*[,(].*/, '$1')
    .trim()
    .split(/\s+/);
  const nameWords = words.filter((word, index) => index === words.length - 1 || !TITLE_PATTERN.test(word));
  const initials = nameWords.map((word) => Array.from(word)[0]);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}
