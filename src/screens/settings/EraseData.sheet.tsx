import { usePreventRemove } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PointList } from '../../components/PointList';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useNavigator } from '../../contexts/navigator';
import { useRuntime } from '../../contexts/runtime';
import { showToast } from '../../contexts/toast';
import { SheetLayout } from '../../layouts/Sheet.layout';
import { eraseAllData } from '../../services/erase.service';
import { EraseSyncWarnings } from './components/EraseSyncWarnings';

const EFFECTS = [
  { key: 'removed', icon: Trash, tone: 'danger' },
  { key: 'copies', icon: Cloud, tone: 'accent' },
  { key: 'subscription', icon: CreditCard, tone: 'success' },
] as const;

export function EraseDataSheet(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigator = useNavigator();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const isErasing = status === 'erasing';

  usePreventRemove(isErasing, () => {});

  /** On success the profile is gone, so the navigator replaces this sheet with the welcome step. */
  async function handleErase(): Promise<void> {
    setStatus('erasing');
    try {
      const { areCalendarEventsLeft } = await eraseAllData(runtime);
      showToast(runtime, {
        message: t(areCalendarEventsLeft ? 'settings.erase.doneExceptCalendar' : 'settings.erase.done'),
      });
    } catch {
      setStatus('failed');
    }
  }

  const footer = (
    <Button
      size="large"
      tone="danger"
      label={t('settings.erase.confirm')}
      isDisabled={!isConfirmed}
      isBusy={isErasing}
      onPress={() => void handleErase()}
    />
  );

  return (
    <SheetLayout title={t('settings.erase.title')} canDragToClose={!isErasing} footer={footer}>
      <PointList
        points={EFFECTS.map(({ key, ...appearance }) => ({
          ...appearance,
          title: t(`settings.erase.${key}.title`),
          message: t(`settings.erase.${key}.message`),
        }))}
      />
      <EraseSyncWarnings />
      <View className="gap-2">
        <Button
          variant="tinted"
          icon={FileDown}
          label={t('settings.erase.exportFirst')}
          isDisabled={isErasing}
          onPress={() => navigator.open('ExportData')}
        />
        <Text variant="secondary" className="text-center">
          {t('settings.erase.exportHint')}
        </Text>
      </View>
      <Toggle
        className="px-1"
        label={t('settings.erase.acknowledge')}
        isOn={isConfirmed}
        isDisabled={isErasing}
        onChange={setIsConfirmed}
      />
      {status === 'failed' && (
        <Banner
          isAlert
          icon={CircleAlert}
          tone="danger"
          title={t('settings.erase.failedTitle')}
          message={t('settings.erase.failedMessage')}
        />
      )}
    </SheetLayout>
  );
}
