import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsentChangesBanner } from '../../../components/backup/UnsentChangesBanner';
import { Banner } from '../../../components/Banner';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { isSyncEnabled } from '../../../services/sync/connection.service';

/** Says what would keep the synced copy from bringing everything back. */
export function EraseSyncWarnings(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isSyncOn = useQuery(isSyncEnabled);
  if (!isSyncOn) return null;
  return (
    <>
      <UnsentChangesBanner />
      <Banner
        icon={KeyRound}
        tone="warning"
        title={t('settings.erase.recoveryCode.title')}
        message={t('settings.erase.recoveryCode.message')}
        action={{
          label: t('settings.erase.recoveryCode.show'),
          accessibleName: t('settings.erase.recoveryCode.showName'),
          onPress: () => navigator.open('SyncRecoveryCode'),
        }}
      />
    </>
  );
}
