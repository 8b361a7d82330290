import { DERIVED_MARKER, toExportedStock } from '../../domain/backup/exportedRecord';
import { getLabRange } from '../../domain/labs/flags';
import { getUnloggedStatus } from '../../domain/medications/dose';
import type { Medication } from '../../domain/medications/medication';
import { TRANSPLANT_ID } from '../../domain/transplant/transplant';
import { listDates, type CalendarDate } from '../../lib/dates';
import { splitIntoSlices } from '../../lib/slices';
import type { CollectionName, RecordOf } from '../../storage/collections';
import { listLapsedPeriods } from '../billing/lapsedPeriods.service';
import { getNow, getToday } from '../clock.service';
import { getEntitlement } from '../entitlement.service';
import { getLabModality } from '../labs/labTests.service';
import { findFirstDoseDate } from '../medications/history.service';
import { listMedications } from '../medications/medication.service';
import { listDosesScheduledOn } from '../medications/schedule.service';
import { getStock } from '../medications/stock.service';
import type { Runtime } from '../runtime';
import { isSyncEnabled } from '../sync/connection.service';
import { getCurrentListingChange, getListingStatus } from '../transplant/listing.service';

export const ENTITLEMENT_COLLECTION = 'entitlement';

export type ExportedCollectionName = CollectionName | typeof ENTITLEMENT_COLLECTION;

/** Computes a bounded number of records when it is called. */
export type SliceReader = () => object[];

const DOSE_DAYS_PER_SLICE = 14;

function getListingFields(runtime: Runtime): object {
  return {
    status: getListingStatus(runtime),
    statusChangedAt: getCurrentListingChange(runtime)?.statusChangedAt,
  };
}

/** Unlike `listDoses`, this leaves the record cache as it is, because it visits the whole history. */
function listMissedDoses(
  runtime: Runtime,
  medications: readonly Medication[],
  dates: readonly CalendarDate[],
): object[] {
  const now = getNow(runtime);
  const lapsedPeriods = listLapsedPeriods(runtime);
  return listDosesScheduledOn(runtime, medications, dates)
    .filter(({ id }) => runtime.records.getVersionUncached('doseEvent', id)?.deletedAt !== null)
    .filter(({ scheduledAt }) => getUnloggedStatus(scheduledAt, now, lapsedPeriods) === 'missed')
    .map(({ medication, ...dose }) => ({ ...dose, medId: medication.id, status: 'missed' }));
}

function listMissedDoseReaders(runtime: Runtime): SliceReader[] {
  const medications = listMedications(runtime);
  const today = getToday(runtime);
  const firstDate = findFirstDoseDate(runtime) ?? today;
  return splitIntoSlices(listDates({ start: firstDate, end: today }), DOSE_DAYS_PER_SLICE).map(
    (dates) => () => listMissedDoses(runtime, medications, dates),
  );
}

const DERIVED_FIELDS: { [Name in CollectionName]?: (runtime: Runtime, record: RecordOf<Name>) => object } = {
  labTest: (runtime, test) => (test.usesDefaultRange ? getLabRange(test, getLabModality(runtime)) : {}),
  medication: (runtime, medication) =>
    toExportedStock(medication.onHand, getStock(runtime, medication)?.pillsLeft),
  profile: (runtime) => ({ cloudSync: isSyncEnabled(runtime) }),
  transplant: getListingFields,
};

const DERIVED_RECORDS: { [Name in ExportedCollectionName]?: (runtime: Runtime) => SliceReader[] } = {
  doseEvent: listMissedDoseReaders,
  entitlement: (runtime) => [() => [getEntitlement(runtime)]],
  transplant: (runtime) =>
    runtime.records.get('transplant', TRANSPLANT_ID)
      ? []
      : [() => [{ id: TRANSPLANT_ID, ...getListingFields(runtime) }]],
};

export function addDerivedFields<Name extends CollectionName>(
  runtime: Runtime,
  name: Name,
  record: RecordOf<Name>,
): object {
  const fields = DERIVED_FIELDS[name]?.(runtime, record);
  return fields ? { ...record, ...fields } : record;
}

/** The readers of the records that `name` has in an export but not in the store. */
export function listDerivedRecordReaders(runtime: Runtime, name: ExportedCollectionName): SliceReader[] {
  const readers = DERIVED_RECORDS[name]?.(runtime) ?? [];
  return readers.map((readSlice) => () => readSlice().map((record) => ({ ...record, ...DERIVED_MARKER })));
}
