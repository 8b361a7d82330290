import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuery } from '../../contexts/useQuery';
import { countUnreadableRecords } from '../../services/storage.service';
import { Banner } from '../Banner';

export function UnreadableRecordsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useQuery(countUnreadableRecords);
  if (count === 0) return null;
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      title={t('settings.unreadable.title', { count })}
      message={t('settings.unreadable.message')}
    />
  );
}
