import { createTestRuntime, restartRuntime } from '../../test/support/createTestRuntime';
import type { CareRole } from '../domain/careTeam/careContact';
import {
  getCoordinator,
  getUrgentContact,
  listCareContacts,
  listCoordinatorCandidates,
} from './careTeam.service';
import { deleteRecord, saveRecord, undeleteRecord } from './records.service';
import { updateTransplant } from './transplant/listing.service';

const PHONE = '202 555 0142';

function createRuntimeWithContacts(...contacts: [id: string, role: CareRole, phone?: string][]) {
  const runtime = createTestRuntime();
  contacts.forEach(([id, role, phone]) => saveRecord(runtime, 'careContact', { id, name: id, role, phone }));
  return runtime;
}

describe('listCareContacts', () => {
  it('orders by role, then by name ignoring case', () => {
    const runtime = createRuntimeWithContacts(
      ['Zoe', 'dietitian'],
      ['ann', 'dietitian'],
      ['Max', 'nephrologist'],
    );
    expect(listCareContacts(restartRuntime(runtime)).map(({ name }) => name)).toEqual(['Max', 'ann', 'Zoe']);
  });
});

describe('listCoordinatorCandidates', () => {
  it('lists transplant coordinators first', () => {
    const runtime = createRuntimeWithContacts(['Max', 'nephrologist'], ['Zoe', 'transplantCoordinator']);
    expect(listCoordinatorCandidates(runtime).map(({ name }) => name)).toEqual(['Zoe', 'Max']);
  });
});

describe('getUrgentContact', () => {
  it('prefers the dialysis nurse to the nephrologist', () => {
    const runtime = createRuntimeWithContacts(
      ['Max', 'nephrologist', PHONE],
      ['Zoe', 'dialysisNurse', PHONE],
    );
    expect(getUrgentContact(runtime)?.name).toBe('Zoe');
  });

  it('returns the nephrologist when the nurse has no phone', () => {
    const runtime = createRuntimeWithContacts(
      ['Ann', 'dietitian', PHONE],
      ['Max', 'nephrologist', PHONE],
      ['Zoe', 'dialysisNurse'],
    );
    expect(getUrgentContact(runtime)?.name).toBe('Max');
  });

  it('falls back to any contact with a phone', () => {
    expect(getUrgentContact(createRuntimeWithContacts(['Ann', 'other', PHONE]))?.name).toBe('Ann');
  });

  it('returns undefined when no contact has a phone', () => {
    expect(getUrgentContact(createRuntimeWithContacts(['Zoe', 'dialysisNurse']))).toBeUndefined();
  });
});

describe('getCoordinator', () => {
  function createRuntimeWithDeletedCoordinator() {
    const runtime = createRuntimeWithContacts(['Zoe', 'transplantCoordinator']);
    updateTransplant(runtime, { coordinatorId: 'Zoe' });
    deleteRecord(runtime, 'careContact', 'Zoe');
    return runtime;
  }

  it('returns the contact with the coordinator role until one is chosen', () => {
    const runtime = createRuntimeWithContacts(['Max', 'nephrologist'], ['Zoe', 'transplantCoordinator']);
    expect(getCoordinator(runtime)?.name).toBe('Zoe');
  });

  it('returns undefined after the contact is deleted', () => {
    expect(getCoordinator(createRuntimeWithDeletedCoordinator())).toBeUndefined();
  });

  it('returns the contact again after the deletion is undone', () => {
    const runtime = createRuntimeWithDeletedCoordinator();
    undeleteRecord(runtime, 'careContact', 'Zoe');
    expect(getCoordinator(runtime)?.name).toBe('Zoe');
  });
});
