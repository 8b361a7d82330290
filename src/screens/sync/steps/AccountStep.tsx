import type { ReactElement } from 'react';
import { z } from 'zod';

import { createTextInput, requireInput } from '../../../components/forms/inputSchemas';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useRuntime } from '../../../contexts/runtime';
import { showToast } from '../../../contexts/toast';
import { hasInsecureScheme, parseServerAddress } from '../../../domain/sync/serverAddress';
import { t } from '../../../i18n';
import { FormSheetLayout } from '../../../layouts/FormSheet.layout';
import { formatNumber } from '../../../lib/formatNumbers';
import type { RemoteAccount } from '../../../ports/RemoteStorage';
import { isSetupComplete } from '../../../services/profile.service';
import {
  connectSync,
  findRecoveryCode,
  testConnection,
  type TestedConnection,
} from '../../../services/sync/connection.service';
import { getSyncStatus, syncNow } from '../../../services/sync/sync.service';
import { FailureBanner } from '../components/FailureBanner';
import { useSyncAction } from '../useSyncAction';

const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

const MAX_ACCOUNT_FIELD_LENGTH = 2000;

/** Does not trim, because a space can be part of a password. */
function createLiteralInput(label: string): z.ZodString {
  const maxLength = formatNumber(MAX_ACCOUNT_FIELD_LENGTH);
  return z.string().max(MAX_ACCOUNT_FIELD_LENGTH, t('forms.errors.tooLong', { label, maxLength }));
}

function createAccountSchema(): z.ZodType<RemoteAccount, RemoteAccount> {
  const usernameLabel = t('sync.connection.username');
  const passwordLabel = t('sync.connection.password');
  return z.object({
    address: createLiteralInput(t('sync.connection.address')).transform((text, context) => {
      const address = parseServerAddress(text);
      if (address) return address;
      context.addIssue(t(`sync.connection.${hasInsecureScheme(text) ? 'insecure' : 'invalid'}Address`));
      return z.NEVER;
    }),
    username: requireInput(usernameLabel, createTextInput(usernameLabel)),
    password: createLiteralInput(passwordLabel).min(1, t('forms.errors.required', { label: passwordLabel })),
  });
}

/** Tests the account. When sync is already on, it keeps the recovery code and no other step follows. */
export function AccountStep({ onTested }: { onTested(connection: TestedConnection): void }): ReactElement {
  const runtime = useRuntime();
  const { failure, setFailure, runAction } = useSyncAction();
  const { address = '', username = '' } = getSyncStatus(runtime) ?? {};
  const form = useSchemaForm(createAccountSchema(), { address, username, password: '' });

  async function submitAccount(account: RemoteAccount): Promise<boolean> {
    const connection = await testConnection(runtime, account);
    const isInSetup = !isSetupComplete(runtime);
    const recoveryCode = isInSetup ? undefined : await findRecoveryCode(runtime);
    if (recoveryCode) {
      await connectSync(runtime, { account: connection.account, recoveryCode });
      void syncNow(runtime);
      showToast(runtime, { message: t('sync.connection.updated') });
      return true;
    }
    if (isInSetup && connection.keyIds.length === 0) setFailure('noRecords');
    else onTested(connection);
    return false;
  }

  return (
    <FormSheetLayout
      title={t('sync.connection.title')}
      subtitle={t('sync.connection.subtitle')}
      form={form}
      requiresWrite={false}
      saveLabel={t('sync.connection.test')}
      onSave={(account) => runAction(() => submitAccount(account))}
    >
      <FailureBanner reason={failure} />
      <TextField
        control={form.control}
        name="address"
        label={t('sync.connection.address')}
        hint={t('sync.connection.addressHint')}
        placeholder={t('sync.connection.addressExample')}
        inputMode="url"
        {...LITERAL_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="username"
        label={t('sync.connection.username')}
        autoComplete="username"
        {...LITERAL_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('sync.connection.password')}
        autoComplete="current-password"
        secureTextEntry
        {...LITERAL_INPUT_PROPS}
      />
    </FormSheetLayout>
  );
}
