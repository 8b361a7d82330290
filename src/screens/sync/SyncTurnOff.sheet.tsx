import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentChangesBanner } from '../../components/backup/UnsentChangesBanner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { showToast } from '../../contexts/toast';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { disconnectSync } from '../../services/sync/connection.service';
import { FailureBanner } from './components/FailureBanner';
import { useSyncAction } from './useSyncAction';

export function SyncTurnOffSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const { failure, runAction } = useSyncAction();

  async function turnOffSync(): Promise<boolean> {
    await disconnectSync(runtime);
    showToast(runtime, { message: t('sync.turnOff.done') });
    navigator.goBack();
    return true;
  }

  return (
    <SheetLayout
      title={t('sync.turnOff.title')}
      footer={
        <>
          <Button
            tone="danger"
            label={t('sync.turnOff.confirm')}
            onPress={() => void runAction(turnOffSync)}
          />
          <Button variant="neutral" label={t('sync.turnOff.keep')} onPress={navigator.goBack} />
        </>
      }
    >
      <Text tone="muted">{t('sync.turnOff.message')}</Text>
      <UnsentChangesBanner />
      <FailureBanner reason={failure} />
    </SheetLayout>
  );
}
