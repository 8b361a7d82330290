import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requireInput } from '../../components/forms/inputSchemas';
import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Text } from '../../components/Text';
import { useQuery } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import { STOCK_BOUNDS, type Medication } from '../../domain/medications/medication';
import { formatMedicationName, formatPillCount } from '../../i18n/formatMedications';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { useOpenedRecord } from '../../layouts/useOpenedRecord';
import { updateMedication } from '../../services/medications/editMedication.service';
import { getStock } from '../../services/medications/stock.service';
import { saveRecord } from '../../services/records.service';
import { createPillCountInput, PILL_DECIMALS } from './form/pillCountInput';

/** A refill adds the typed amount to what is left. A recount replaces it. */
export type CountMode = 'refill' | 'recount';

function PillCountForm({ medication, mode }: { medication: Medication; mode: CountMode }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const pillsLeft = useQuery(getStock, medication)?.pillsLeft ?? 0;
  const isRefill = mode === 'refill';
  const baseCount = isRefill ? pillsLeft : 0;

  const label = t(isRefill ? 'medications.stock.added' : 'medications.form.onHand');
  const amountInput = requireInput(
    label,
    createPillCountInput(label, { ...STOCK_BOUNDS, max: STOCK_BOUNDS.max - baseCount }),
  );
  const form = useSchemaForm(z.object({ amount: amountInput }), { amount: '' });
  const typedAmount = amountInput.safeParse(useWatch({ control: form.control, name: 'amount' })).data;

  function saveCount({ amount }: { amount: number }): boolean {
    const onHand = baseCount + amount;
    return runWrite({
      write: (runtime) => updateMedication(runtime, medication.id, { onHand }),
      undo: (runtime) => saveRecord(runtime, 'medication', medication),
      message: t('medications.stock.saved', { name: medication.name, amount: formatPillCount(onHand) }),
    });
  }

  return (
    <FormSheetLayout
      title={t(`medications.stock.${mode}`)}
      subtitle={formatMedicationName(medication)}
      form={form}
      onSave={saveCount}
    >
      <NumberField
        control={form.control}
        name="amount"
        label={label}
        hint={
          isRefill
            ? t('medications.stock.refillHint', { amount: formatPillCount(pillsLeft) })
            : t('medications.stock.recountHint')
        }
        decimals={PILL_DECIMALS}
        autoFocus
      />
      {isRefill && typedAmount !== undefined && (
        <Text variant="label" tone="meds" aria-live="polite" className="rounded-2xl bg-meds/12 px-4 py-3">
          {t('medications.stock.newTotal', { amount: formatPillCount(baseCount + typedAmount) })}
        </Text>
      )}
    </FormSheetLayout>
  );
}

export function PillCountSheet({ medId, mode }: { medId: string; mode: CountMode }): ReactElement {
  const medication = useOpenedRecord('medication', medId);
  return medication ? <PillCountForm medication={medication} mode={mode} /> : <MissingRecordSheet />;
}
