import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import type { LabTest } from '../../../domain/labs/lab';
import { createCustomLabTest, listAvailableLabTests } from '../../../services/labs/labTests.service';
import { TestSearch } from '../components/TestSearch';
import { searchLabTests } from '../searchLabTests';
import { CustomTestFields } from './TestFields';
import { createTestSchema } from './testSchema';

interface TestPickerProps {
  /** The tests that already have a field. */
  listedIds: readonly string[];
  onPick(test: LabTest): void;
}

function CustomTestStep({ name, onPick }: Pick<TestPickerProps, 'onPick'> & { name: string }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const form = useSchemaForm(createTestSchema(), { name, unit: '', rangeSource: 'own', low: '', high: '' });
  const submit = form.handleSubmit((settings) =>
    runWrite({ write: (runtime) => onPick(createCustomLabTest(runtime, settings)) }),
  );
  return (
    <>
      <CustomTestFields control={form.control} />
      <Button
        variant="tinted"
        requiresWrite
        isBusy={form.formState.isSubmitting}
        label={t('labs.form.confirmTest')}
        onPress={() => void submit()}
      />
    </>
  );
}

interface SearchStepProps extends TestPickerProps {
  onCreate(name: string): void;
}

function SearchStep({ listedIds, onPick, onCreate }: SearchStepProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const tests = useQuery(listAvailableLabTests);
  // A search also finds a listed test, so that the patient does not create a custom copy of it.
  const matches =
    query.trim() === '' ? tests.filter(({ id }) => !listedIds.includes(id)) : searchLabTests(tests, query);
  return (
    <>
      <TestSearch query={query} onChange={setQuery} hasMatches={matches.length > 0} />
      <View className="flex-row flex-wrap gap-2">
        {matches.map((test) => (
          <Button
            key={test.id}
            size="small"
            variant="neutral"
            className="max-w-full"
            label={test.name}
            accessibleName={t('labs.form.addNamedTest', { name: test.name })}
            onPress={() => onPick(test)}
          />
        ))}
      </View>
      <Button
        variant="tinted"
        icon={Plus}
        requiresWrite
        label={t('labs.form.createTest')}
        onPress={() => onCreate(query.trim())}
      />
    </>
  );
}

type PickerState = { step: 'closed' | 'search' } | { step: 'custom'; name: string };

/** Adds a catalog or custom test to the draw without leaving the form. */
export function TestPicker({ listedIds, onPick }: TestPickerProps): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<PickerState>({ step: 'closed' });

  function pickTest(test: LabTest): void {
    setState({ step: 'closed' });
    onPick(test);
  }

  if (state.step === 'closed') {
    return (
      <Button
        variant="tinted"
        icon={Plus}
        label={t('labs.form.addTest')}
        onPress={() => setState({ step: 'search' })}
      />
    );
  }
  return (
    <View className="gap-3 rounded-3xl border border-separator p-3">
      {state.step === 'custom' ? (
        <CustomTestStep name={state.name} onPick={pickTest} />
      ) : (
        <SearchStep
          listedIds={listedIds}
          onPick={pickTest}
          onCreate={(name) => setState({ step: 'custom', name })}
        />
      )}
      <Button variant="plain" label={t('common.cancel')} onPress={() => setState({ step: 'closed' })} />
    </View>
  );
}
