import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuery } from '../../contexts/useQuery';
import { getSyncStatus } from '../../services/sync/sync.service';
import { Banner } from '../Banner';

export function UnsentChangesBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useQuery(getSyncStatus)?.waitingChangeCount ?? 0;
  if (count === 0) return null;
  return <Banner icon={CloudUpload} tone="warning" title={t('sync.status.unsent', { count })} />;
}
