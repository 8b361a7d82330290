import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { useQuery } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import { getLabCategory } from '../../domain/labs/catalog';
import type { LabTest } from '../../domain/labs/lab';
import { FormSheetLayout } from '../../layouts/FormSheet.layout';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { createCustomLabTest, listAvailableLabTests } from '../../services/labs/labTests.service';
import { setPickedLabTest } from '../../services/labs/pickedTest.service';
import { TestSearch } from './components/TestSearch';
import { CustomTestFields } from './forms/TestFields';
import { createTestSchema } from './forms/testSchema';
import { searchLabTests } from './searchLabTests';

function CustomTestForm({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const form = useSchemaForm(createTestSchema(), { name, unit: '', rangeSource: 'own', low: '', high: '' });
  return (
    <FormSheetLayout
      title={t('labs.form.createTest')}
      form={form}
      saveLabel={t('labs.form.confirmTest')}
      onSave={(settings) =>
        runWrite({ write: (runtime) => setPickedLabTest(runtime, createCustomLabTest(runtime, settings)) })
      }
    >
      <CustomTestFields control={form.control} />
    </FormSheetLayout>
  );
}

/** Adds a test to the open draw. `listedIds` names the tests that it already has, separated by commas. */
export function LabTestPickerSheet({ listedIds }: { listedIds: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const tests = useQuery(listAvailableLabTests);
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) return <CustomTestForm name={query.trim()} />;

  // A search also finds a listed test, so that the patient does not create a custom copy of it.
  const matches =
    query.trim() === ''
      ? tests.filter(({ id }) => !listedIds.split(',').includes(id))
      : searchLabTests(tests, query);

  function pickTest(test: LabTest): void {
    setPickedLabTest(runtime, test);
    navigator.goBack();
  }

  return (
    <SheetLayout
      title={t('labs.form.addTest')}
      footer={
        <Button
          size="large"
          variant="tinted"
          icon={Plus}
          requiresWrite
          label={t('labs.form.createTest')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <TestSearch query={query} onChange={setQuery} hasMatches={matches.length > 0} />
      <RowGroup className="-mx-4">
        {matches.map((test) => (
          <Row
            key={test.id}
            title={test.name}
            subtitle={t(`labs.categories.${getLabCategory(test.id)}`)}
            onPress={() => pickTest(test)}
          />
        ))}
      </RowGroup>
    </SheetLayout>
  );
}
