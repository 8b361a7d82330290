import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuery } from '../../contexts/useQuery';
import { PageLayout } from '../../layouts/Page.layout';
import { getSyncStatus } from '../../services/sync/sync.service';
import { SyncIntro } from './components/SyncIntro';
import { SyncOverview } from './components/SyncOverview';

export function SyncSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useQuery(getSyncStatus);
  return (
    <PageLayout title={t('sync.title')}>
      {status ? <SyncOverview status={status} /> : <SyncIntro />}
    </PageLayout>
  );
}
