import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '../../components/forms/DateTimeFields';
import {
  createMeasureInput,
  createPastInput,
  formatMeasureInput,
  requireInput,
} from '../../components/forms/inputSchemas';
import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useMeasures, useToday } from '../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../contexts/useWrite';
import { WEIGHT_BOUNDS_KG } from '../../domain/profile/profile';
import type { Draft } from '../../domain/record';
import type { TargetWeight } from '../../domain/vitals/targetWeight';
import { getUnitLabel } from '../../i18n/format';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { deleteRecord, saveRecord } from '../../services/records.service';

function TargetWeightForm({ target }: { target: TargetWeight | undefined }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const { weight } = useMeasures();

  const label = t('vitals.target.title');
  const dateLabel = t('vitals.target.startsOn');
  const form = useSchemaForm(
    z.object({
      weightKg: requireInput(
        label,
        createMeasureInput({
          label,
          measure: weight,
          bounds: WEIGHT_BOUNDS_KG,
          initialValue: target?.weightKg,
        }),
      ),
      startsOn: createPastInput(dateLabel, () => today),
    }),
    { weightKg: formatMeasureInput(target?.weightKg, weight), startsOn: target?.startsOn ?? today },
  );

  function saveTarget(draft: Draft<TargetWeight>): boolean {
    return runWrite({
      write: (runtime) => saveRecord(runtime, 'targetWeight', { ...draft, id: target?.id }),
      undo: (runtime, saved) =>
        target
          ? saveRecord(runtime, 'targetWeight', target)
          : deleteRecord(runtime, 'targetWeight', saved.id),
      message: t('vitals.target.saved'),
    });
  }

  return (
    <FormSheetLayout
      title={t(target ? 'vitals.target.edit' : 'vitals.target.set')}
      subtitle={t('vitals.target.hint')}
      form={form}
      onSave={saveTarget}
      onDelete={target && (() => deleteWithUndo('targetWeight', target.id, t('vitals.target.deleted')))}
    >
      <NumberField
        control={form.control}
        name="weightKg"
        label={label}
        unit={getUnitLabel(weight)}
        decimals={weight.inputDecimals}
        autoFocus={!target}
      />
      <DateField control={form.control} name="startsOn" label={dateLabel} maximumDate={today} />
    </FormSheetLayout>
  );
}

/** Sets a new target weight, or edits the one with `targetId`. */
export function TargetWeightFormSheet({ targetId }: { targetId?: string }): ReactElement {
  const target = useOpenedRecord('targetWeight', targetId);
  return targetId !== undefined && !target ? <MissingRecordSheet /> : <TargetWeightForm target={target} />;
}
