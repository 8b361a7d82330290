import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateTimeFields';
import {
  createNoteInput,
  createNumberInput,
  createPastInput,
  requireInput,
} from '../../../components/forms/inputSchemas';
import { NumberField } from '../../../components/forms/NumberField';
import { NoteField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { useDeleteRecord, useSaveRecord } from '../../../contexts/useWrite';
import type { Draft } from '../../../domain/record';
import {
  DEFAULT_PRA_TYPE,
  PRA_DECIMAL_COUNT,
  PRA_PERCENT_BOUNDS,
  PRA_TYPES,
  type PraEntry,
} from '../../../domain/transplant/pra';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../../layouts/MissingRecord';
import { useOpenedRecord } from '../../../layouts/useOpenedRecord';
import { formatNumberInput } from '../../../lib/formatNumbers';
import { getPraSummary } from '../../../services/transplant/pra.service';

const PERCENT_UNIT = '%';

function PraEntryForm({ entry }: { entry: PraEntry | undefined }): ReactElement {
  const { t } = useTranslation();
  const saveWithUndo = useSaveRecord();
  const deleteWithUndo = useDeleteRecord();
  const today = useToday();
  const latestType = useQuery(getPraSummary)?.latest.type;

  const percentRule = { label: t('pra.form.percent'), decimals: PRA_DECIMAL_COUNT, unit: PERCENT_UNIT };
  const form = useSchemaForm(
    z.object({
      percent: requireInput(percentRule.label, createNumberInput({ ...percentRule, ...PRA_PERCENT_BOUNDS })),
      type: z.enum(PRA_TYPES),
      date: createPastInput(t('pra.form.date'), () => today),
      note: createNoteInput(),
    }),
    {
      percent: formatNumberInput(entry?.percent, PRA_DECIMAL_COUNT),
      type: entry?.type ?? latestType ?? DEFAULT_PRA_TYPE,
      date: entry?.date ?? today,
      note: entry?.note ?? '',
    },
  );

  function saveEntry(values: Draft<PraEntry>): boolean {
    return saveWithUndo('praEntry', { ...entry, ...values }, t('pra.saved'));
  }

  return (
    <FormSheetLayout
      title={t(entry ? 'pra.form.editTitle' : 'pra.add')}
      form={form}
      onSave={saveEntry}
      onDelete={entry && (() => deleteWithUndo('praEntry', entry.id, t('pra.deleted')))}
    >
      <NumberField
        control={form.control}
        name="percent"
        {...percentRule}
        hint={t('pra.form.percentHint')}
        autoFocus={!entry}
      />
      <ChoiceField
        control={form.control}
        name="type"
        label={t('pra.form.type')}
        hint={t('pra.form.typeHint')}
        options={PRA_TYPES.map((type) => ({ value: type, label: type }))}
      />
      <DateField control={form.control} name="date" label={t('pra.form.date')} maximumDate={today} />
      <NoteField control={form.control} name="note" />
    </FormSheetLayout>
  );
}

/** Adds a result, or edits the one with `entryId`. */
export function PraEntrySheet({ entryId }: { entryId?: string }): ReactElement {
  const entry = useOpenedRecord('praEntry', entryId);
  return entryId !== undefined && !entry ? <MissingRecordSheet /> : <PraEntryForm entry={entry} />;
}
