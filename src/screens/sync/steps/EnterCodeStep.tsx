import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../contexts/runtime';
import { parseRecoveryCode } from '../../../domain/sync/recoveryCode';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { joinSync } from '../../../services/sync/connection.service';
import { FailureBanner } from '../components/FailureBanner';
import { useSyncAction } from '../useSyncAction';
import type { CodeStepProps } from './codeStep';

interface EnterCodeStepProps extends CodeStepProps {
  /** Offers a new code. It is absent in setup, where this device has no records to start from. */
  onStartOver?(): void;
}

export function EnterCodeStep({ connection, onConnected, onStartOver }: EnterCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { failure, runAction } = useSyncAction();
  const schema = z.object({
    code: z
      .string()
      .transform(parseRecoveryCode)
      .pipe(z.string(t('sync.code.invalid'))),
  });
  const form = useSchemaForm(schema, { code: '' });

  async function submitCode(code: string): Promise<boolean> {
    await joinSync(runtime, connection, code);
    return onConnected();
  }

  return (
    <FormSheetLayout
      title={t('sync.code.enterTitle')}
      subtitle={t('sync.code.found')}
      form={form}
      requiresWrite={false}
      saveLabel={t('sync.code.join')}
      onSave={({ code }) => runAction(() => submitCode(code))}
    >
      <FailureBanner reason={failure} />
      <TextField
        control={form.control}
        name="code"
        label={t('sync.code.title')}
        hint={t('sync.code.enterHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
      />
      {onStartOver && (
        <View className="items-start">
          <Text variant="label">{t('sync.code.lost')}</Text>
          <Text variant="secondary">{t('sync.code.lostMessage')}</Text>
          <Button variant="plain" className="px-0" label={t('sync.code.startOver')} onPress={onStartOver} />
        </View>
      )}
    </FormSheetLayout>
  );
}
