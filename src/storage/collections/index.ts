import type { StoredRecord } from '../../domain/record';
import { appointmentsCollections } from './appointments';
import { billingCollections } from './billing';
import { careTeamCollections } from './careTeam';
import { checklistCollections } from './checklist';
import type { Collection } from './defineCollection';
import { dialysisCollections } from './dialysis';
import { fluidCollections } from './fluid';
import { labsCollections } from './labs';
import { medicationsCollections } from './medications';
import { praCollections } from './pra';
import { profileCollections } from './profile';
import { remindersCollections } from './reminders';
import { transplantCollections } from './transplant';
import { vitalsCollections } from './vitals';

const COLLECTIONS = {
  ...appointmentsCollections,
  ...billingCollections,
  ...careTeamCollections,
  ...checklistCollections,
  ...dialysisCollections,
  ...fluidCollections,
  ...labsCollections,
  ...medicationsCollections,
  ...praCollections,
  ...profileCollections,
  ...remindersCollections,
  ...transplantCollections,
  ...vitalsCollections,
};

export type CollectionName = keyof typeof COLLECTIONS;

export type RecordOf<Name extends CollectionName> = StoredRecord &
  (typeof COLLECTIONS)[Name]['schema']['_output'];

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(COLLECTIONS, name);
}

export function getCollection<Name extends CollectionName>(name: Name): Collection<RecordOf<Name>> {
  return COLLECTIONS[name] as unknown as Collection<RecordOf<Name>>;
}
