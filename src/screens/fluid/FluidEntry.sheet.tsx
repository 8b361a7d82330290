import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { InstantField } from '../../components/forms/DateTimeFields';
import {
  createMeasureInput,
  createPastInput,
  formatMeasureInput,
  requireInput,
} from '../../components/forms/inputSchemas';
import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useRuntime } from '../../contexts/runtime';
import { useMeasures } from '../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../contexts/useWrite';
import { FLUID_ENTRY_BOUNDS_ML, UNUSUAL_FLUID_ENTRY_ML, type FluidEntry } from '../../domain/fluid/fluid';
import { formatMeasure, getUnitLabel } from '../../i18n/format';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { getNow } from '../../services/clock.service';
import { deleteRecord, saveRecord } from '../../services/records.service';

function FluidEntryForm({ entry }: { entry: FluidEntry | undefined }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const { drink } = useMeasures();

  const amountLabel = t('fluid.form.amount');
  const amountInput = requireInput(
    amountLabel,
    createMeasureInput({
      label: amountLabel,
      measure: drink,
      bounds: FLUID_ENTRY_BOUNDS_ML,
      initialValue: entry?.ml,
    }),
  );
  const form = useSchemaForm(
    z.object({
      ml: amountInput,
      at: createPastInput(t('fluid.form.time'), () => getNow(runtime).toISOString()),
    }),
    { ml: formatMeasureInput(entry?.ml, drink), at: entry?.at ?? getNow(runtime).toISOString() },
  );
  const typedMl = amountInput.safeParse(useWatch({ control: form.control, name: 'ml' })).data ?? 0;

  function saveEntry(values: Pick<FluidEntry, 'ml' | 'at'>): boolean {
    return runWrite({
      write: () => saveRecord(runtime, 'fluidEntry', { source: 'app', ...entry, ...values }),
      undo: (_, saved) =>
        entry ? saveRecord(runtime, 'fluidEntry', entry) : deleteRecord(runtime, 'fluidEntry', saved.id),
      message: entry ? t('fluid.updated') : t('fluid.added', { amount: formatMeasure(values.ml, drink) }),
    });
  }

  return (
    <FormSheetLayout
      title={t(entry ? 'fluid.form.editTitle' : 'fluid.form.addTitle')}
      subtitle={entry ? undefined : t('fluid.form.hint')}
      form={form}
      onSave={saveEntry}
      onDelete={
        entry &&
        (() =>
          deleteWithUndo(
            'fluidEntry',
            entry.id,
            t('fluid.deleted', { amount: formatMeasure(entry.ml, drink) }),
          ))
      }
    >
      <NumberField
        control={form.control}
        name="ml"
        label={amountLabel}
        unit={getUnitLabel(drink)}
        decimals={drink.inputDecimals}
        step={drink.unit === 'flOz' ? 1 : 25}
        warning={typedMl > UNUSUAL_FLUID_ENTRY_ML ? t('fluid.form.unusualAmount') : undefined}
        autoFocus={!entry}
      />
      <InstantField control={form.control} name="at" label={t('fluid.form.time')} isPastOnly />
    </FormSheetLayout>
  );
}

/** Adds a drink, or edits the one with `entryId`. */
export function FluidEntrySheet({ entryId }: { entryId?: string }): ReactElement {
  const entry = useOpenedRecord('fluidEntry', entryId);
  return entryId !== undefined && !entry ? <MissingRecordSheet /> : <FluidEntryForm entry={entry} />;
}
