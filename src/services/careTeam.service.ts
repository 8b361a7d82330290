import {
  CARE_ROLES,
  findUrgentContact,
  sortContacts,
  type CallableContact,
  type CareContact,
} from '../domain/careTeam/careContact';
import { createEmailUrl, createPhoneUrl } from '../domain/careTeam/contactLinks';
import type { Runtime } from './runtime';
import { getTransplant } from './transplant/listing.service';

export type HandOffKind = 'call' | 'email' | 'directions';

/** Ordered by role, then by name. */
export function listCareContacts(runtime: Runtime): CareContact[] {
  return sortContacts(runtime.records.list('careContact'), CARE_ROLES);
}

/**
 * Until the patient chooses one, this is the first contact with the coordinator role. It is `undefined` while the
 * chosen contact is deleted: `coordinatorId` stays, so Undo restores the link.
 */
export function getCoordinator(runtime: Runtime): CareContact | undefined {
  const { coordinatorId } = getTransplant(runtime);
  if (coordinatorId !== undefined) return runtime.records.get('careContact', coordinatorId);
  return listCareContacts(runtime).find(({ role }) => role === 'transplantCoordinator');
}

/** Returns every contact, with the transplant coordinators first. */
export function listCoordinatorCandidates(runtime: Runtime): CareContact[] {
  return sortContacts(runtime.records.list('careContact'), ['transplantCoordinator', ...CARE_ROLES]);
}

export function getUrgentContact(runtime: Runtime): CallableContact | undefined {
  return findUrgentContact(runtime.records.list('careContact'));
}

/** Opens the phone, mail or maps app with `value`. Rejects when the app does not open. */
export async function startHandOff(runtime: Runtime, kind: HandOffKind, value: string): Promise<void> {
  const { linkOpener } = runtime.ports;
  switch (kind) {
    case 'call':
      return linkOpener.openUrl(createPhoneUrl(value));
    case 'email':
      return linkOpener.openUrl(createEmailUrl(value));
    case 'directions':
      return linkOpener.openDirections(value);
  }
}
