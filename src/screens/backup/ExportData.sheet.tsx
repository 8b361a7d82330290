import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnreadableRecordsBanner } from '../../components/backup/UnreadableRecordsBanner';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { usePostponedReload } from '../../contexts/timeZoneReload';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { ErrorBanner } from './components/ErrorBanner';
import { FileCard } from './components/FileCard';
import { TaskProgress } from './components/TaskProgress';
import { useExport } from './useExport';

function ExportAttempt({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  const { activity, fraction, prepared, shareFile, saveFile } = useExport();
  const header = { title: t('backup.export.title'), subtitle: t('backup.export.subtitle') };

  if (activity === 'failed') {
    return (
      <SheetLayout {...header} footer={<Button size="large" label={t('common.retry')} onPress={onRetry} />}>
        <ErrorBanner title={t('backup.export.failedTitle')} message={t('backup.export.failedMessage')} />
      </SheetLayout>
    );
  }

  const buttonProps = {
    size: 'large',
    className: 'max-w-full grow',
    isDisabled: activity !== 'idle' && activity !== 'saved',
  } as const;
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        variant="neutral"
        icon={FolderDown}
        label={t('backup.export.save')}
        isBusy={activity === 'saving'}
        onPress={saveFile}
      />
      <Button
        {...buttonProps}
        icon={Share}
        label={t('backup.export.share')}
        isBusy={activity === 'sharing'}
        onPress={shareFile}
      />
    </View>
  );

  return (
    <SheetLayout {...header} footer={footer}>
      {prepared ? (
        <>
          <FileCard
            title={prepared.file.name}
            message={t('backup.recordCount', { count: prepared.recordCount })}
          />
          <UnreadableRecordsBanner />
        </>
      ) : (
        <TaskProgress label={t('backup.export.preparing')} fraction={fraction} />
      )}
      {activity === 'saved' && (
        <Banner isAlert icon={CircleCheck} tone="success" title={t('backup.export.saved')} />
      )}
      <Banner
        icon={LockOpen}
        tone="warning"
        title={t('backup.export.privacyTitle')}
        message={t('backup.export.privacyMessage')}
      />
    </SheetLayout>
  );
}

export function ExportDataSheet(): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  usePostponedReload();
  return <ExportAttempt key={attemptCount} onRetry={() => setAttemptCount(attemptCount + 1)} />;
}
