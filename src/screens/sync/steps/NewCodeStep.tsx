import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CheckboxField } from '../../../components/forms/CheckboxField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useRuntime } from '../../../contexts/runtime';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { connectSync, createRecoveryCode } from '../../../services/sync/connection.service';
import { FailureBanner } from '../components/FailureBanner';
import { RecoveryCodeCard } from '../components/RecoveryCodeCard';
import { useSyncAction } from '../useSyncAction';
import type { CodeStepProps } from './codeStep';

export function NewCodeStep({ connection, onConnected }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { failure, runAction } = useSyncAction();
  const [recoveryCode] = useState(() => createRecoveryCode(runtime));
  const schema = z.object({ isSaved: z.boolean().refine(Boolean, t('sync.code.notConfirmed')) });
  const form = useSchemaForm(schema, { isSaved: false });

  async function turnOnSync(): Promise<boolean> {
    await connectSync(runtime, { account: connection.account, recoveryCode });
    return onConnected();
  }

  return (
    <FormSheetLayout
      title={t('sync.code.saveTitle')}
      subtitle={t('sync.connection.works')}
      form={form}
      requiresWrite={false}
      saveLabel={t('sync.code.turnOn')}
      onSave={() => runAction(turnOnSync)}
    >
      <FailureBanner reason={failure} />
      <RecoveryCodeCard code={recoveryCode} />
      <CheckboxField control={form.control} name="isSaved" label={t('sync.code.confirm')} />
    </FormSheetLayout>
  );
}
