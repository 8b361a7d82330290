import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/forms/Field';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { OptionList } from '../../components/OptionList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRuntime } from '../../contexts/runtime';
import { useQuery } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import { getLabRange } from '../../domain/labs/flags';
import type { LabTest } from '../../domain/labs/lab';
import { listLabUnits } from '../../domain/labs/units';
import { formatLabRange } from '../../i18n/formatLabs';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import {
  findLabTest,
  getLabModality,
  updateLabTest,
  type LabTestSettings,
} from '../../services/labs/labTests.service';
import { saveRecord } from '../../services/records.service';
import { CustomTestFields, LimitFields } from './forms/TestFields';
import { createTestSchema, formatLimitInputs, type TestValues } from './forms/testSchema';

function getRangeSource({ usesDefaultRange, custom, low, high }: LabTest): TestValues['rangeSource'] {
  if (usesDefaultRange) return 'default';
  return custom || (low ?? high) !== undefined ? 'own' : 'none';
}

function LabTestForm({ test }: { test: LabTest }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const modality = useQuery(getLabModality);
  const schema = createTestSchema();
  const form = useSchemaForm(schema, {
    name: test.name,
    unit: test.unit,
    rangeSource: getRangeSource(test),
    ...formatLimitInputs(getLabRange(test, modality)),
  });
  const [unit, rangeSource] = useWatch({ control: form.control, name: ['unit', 'rangeSource'] });
  const units = listLabUnits(test);
  const defaultRange = getLabRange({ ...test, usesDefaultRange: true }, modality, unit);

  /** Unedited limits are converted from the stored range, so that switching back and forth loses no precision. */
  function changeUnit(nextUnit: string): void {
    const typed = schema.safeParse(form.getValues()).data;
    const stored = getLabRange(test, modality, unit);
    const isEdited = typed && (typed.low !== stored.low || typed.high !== stored.high);
    const source = isEdited
      ? { ...test, low: typed.low, high: typed.high, rangeUnit: unit, usesDefaultRange: false }
      : test;
    setValues({ unit: nextUnit, ...formatLimitInputs(getLabRange(source, modality, nextUnit)) });
  }

  /** Resets the limits, because an invalid one would block Save from a hidden field. */
  function changeRangeSource(source: TestValues['rangeSource']): void {
    if (source === rangeSource) return;
    setValues({ rangeSource: source, ...formatLimitInputs(getLabRange(test, modality, unit)) });
  }

  function setValues(changes: Partial<TestValues>): void {
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
  }

  function saveTest(settings: LabTestSettings): boolean {
    return runWrite({
      write: (runtime) => updateLabTest(runtime, test, settings),
      undo: (runtime) => saveRecord(runtime, 'labTest', test),
      message: t('labs.testForm.updated'),
    });
  }

  const sheetProps = { title: t('labs.testForm.title'), subtitle: test.name, form, onSave: saveTest };
  if (test.custom) {
    return (
      <FormSheetLayout {...sheetProps}>
        <CustomTestFields control={form.control} unitHint={t('labs.testForm.unitHint')} />
      </FormSheetLayout>
    );
  }
  return (
    <FormSheetLayout {...sheetProps}>
      {units.length > 1 && (
        <Field label={t('labs.form.unit')} hint={t('labs.testForm.unitHint')}>
          <SegmentedControl
            label={t('labs.form.unit')}
            options={units.map((value) => ({ value, label: value }))}
            value={unit}
            onChange={changeUnit}
          />
        </Field>
      )}
      <Field label={t('labs.testForm.rangeSource')}>
        <OptionList
          label={t('labs.testForm.rangeSource')}
          options={[
            {
              value: 'default',
              label: t('labs.testForm.default'),
              description: formatLabRange(test.id, defaultRange, unit) ?? t('labs.testForm.noDefault'),
            },
            { value: 'own', label: t('labs.testForm.own') },
            { value: 'none', label: t('labs.range.none') },
          ]}
          value={rangeSource}
          onChange={changeRangeSource}
        />
      </Field>
      {rangeSource === 'own' && <LimitFields control={form.control} />}
    </FormSheetLayout>
  );
}

/** Edits a test's unit and range, and the name of a custom test. */
export function LabTestSheet({ testId }: { testId: string }): ReactElement {
  const runtime = useRuntime();
  const [test] = useState(() => findLabTest(runtime, testId));
  return test ? <LabTestForm test={test} /> : <MissingRecordSheet />;
}
