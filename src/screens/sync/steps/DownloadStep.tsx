import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Illustration } from '../../../components/EmptyState';
import { useRuntime } from '../../../contexts/runtime';
import { useQuery } from '../../../contexts/useQuery';
import { SheetLayout } from '../../../layouts/Sheet.layout';
import { getSyncStatus, syncNow } from '../../../services/sync/sync.service';
import { FailureBanner } from '../components/FailureBanner';

/** Shown in setup until the profile arrives, which replaces setup and this sheet with Home. */
export function DownloadStep(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isRunning, lastSyncAt, failureReason } = useQuery(getSyncStatus) ?? {};
  const failure = isRunning ? undefined : (failureReason ?? (lastSyncAt ? 'noRecords' : undefined));
  return (
    <SheetLayout
      title={t('sync.download.title')}
      subtitle={t('sync.download.message')}
      footer={
        <Button
          size="large"
          isBusy={!failure}
          label={t(failure ? 'common.retry' : 'sync.status.running')}
          onPress={() => void syncNow(runtime)}
        />
      }
    >
      <View className="items-center py-2">
        <Illustration icon={CloudDownload} tone="accent" />
      </View>
      <FailureBanner reason={failure} />
    </SheetLayout>
  );
}
