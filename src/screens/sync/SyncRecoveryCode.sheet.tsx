import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { useRuntime } from '../../contexts/runtime';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { findRecoveryCode } from '../../services/sync/connection.service';
import { RecoveryCodeCard } from './components/RecoveryCodeCard';

export function SyncRecoveryCodeSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [loaded, setLoaded] = useState<{ code?: string }>();

  useEffect(() => {
    findRecoveryCode(runtime).then(
      (code) => setLoaded({ code }),
      () => setLoaded({}),
    );
  }, [runtime]);

  return (
    <SheetLayout title={t('sync.code.title')} subtitle={t('sync.code.rowMessage')}>
      {loaded &&
        (loaded.code ? <RecoveryCodeCard code={loaded.code} /> : <Text>{t('sync.code.unavailable')}</Text>)}
    </SheetLayout>
  );
}
