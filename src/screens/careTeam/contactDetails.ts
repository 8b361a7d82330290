import type { CareContact } from '../../domain/careTeam/careContact';
import type { HandOffKind } from '../../services/careTeam.service';

export interface ContactDetail {
  field: 'phone' | 'email' | 'address';
  kind: HandOffKind;
  value: string;
}

const DETAIL_FIELDS: readonly Omit<ContactDetail, 'value'>[] = [
  { field: 'phone', kind: 'call' },
  { field: 'email', kind: 'email' },
  { field: 'address', kind: 'directions' },
];

/** Returns the fields that `contact` has a value for. */
export function listContactDetails(contact: CareContact): ContactDetail[] {
  return DETAIL_FIELDS.flatMap((detail) => {
    const value = contact[detail.field];
    return value === undefined ? [] : [{ ...detail, value }];
  });
}
