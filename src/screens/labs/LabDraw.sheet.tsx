import { useFocusEffect } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DateField } from '../../components/forms/DateTimeFields';
import { NoteField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { useQuery, useToday } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import type { LabTest } from '../../domain/labs/lab';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { MissingRecordSheet } from '../../layouts/MissingRecord';
import { saveLabDraw, undoLabDraw, type LabDraw } from '../../services/labs/labDraw.service';
import { listUsualLabTests } from '../../services/labs/labResults.service';
import { findLabTest } from '../../services/labs/labTests.service';
import { takePickedLabTest } from '../../services/labs/pickedTest.service';
import { createDrawSchema, createEntryValues } from './forms/drawSchema';
import { EntryField } from './forms/EntryField';

function LabDrawForm({ onlyTest }: { onlyTest?: LabTest }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const today = useToday();
  const [tests, setTests] = useState(() => (onlyTest ? [onlyTest] : listUsualLabTests(runtime)));
  const form = useSchemaForm(createDrawSchema(today), {
    drawnAt: today,
    entries: tests.map((test) => createEntryValues(test)),
    note: '',
  });
  const { append } = useFieldArray({ control: form.control, name: 'entries' });

  const addPickedTest = useCallback(() => {
    const test = takePickedLabTest(runtime);
    if (!test) return;
    const index = tests.findIndex(({ id }) => id === test.id);
    if (index >= 0) {
      form.setFocus(`entries.${index}.text`);
      return;
    }
    append(createEntryValues(test), { focusName: `entries.${tests.length}.text` });
    setTests([...tests, test]);
  }, [append, form, runtime, tests]);
  useFocusEffect(addPickedTest);

  function saveDraw(draw: LabDraw): boolean {
    return runWrite({
      write: () => saveLabDraw(runtime, draw),
      undo: undoLabDraw,
      message: t('labs.form.saved', { count: draw.entries.length }),
    });
  }

  return (
    <FormSheetLayout
      title={t(onlyTest ? 'labs.detail.add' : 'labs.add')}
      subtitle={onlyTest ? undefined : t('labs.form.subtitle')}
      form={form}
      onSave={saveDraw}
    >
      <DateField control={form.control} name="drawnAt" label={t('labs.form.date')} maximumDate={today} />
      {tests.map((test, index) => (
        <EntryField
          key={test.id}
          control={form.control}
          index={index}
          test={test}
          isOnlyEntry={onlyTest !== undefined}
        />
      ))}
      {!onlyTest && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t('labs.form.addTest')}
          onPress={() => navigator.open('LabTestPicker', { listedIds: tests.map(({ id }) => id).join(',') })}
        />
      )}
      <NoteField control={form.control} name="note" />
    </FormSheetLayout>
  );
}

function SingleTestDraw({ testId }: { testId: string }): ReactElement {
  const test = useQuery(findLabTest, testId);
  return test ? <LabDrawForm onlyTest={test} /> : <MissingRecordSheet />;
}

/** Adds the results of a whole blood draw, or one result of the test with `testId`. */
export function LabDrawSheet({ testId }: { testId?: string }): ReactElement {
  return testId === undefined ? <LabDrawForm /> : <SingleTestDraw testId={testId} />;
}
