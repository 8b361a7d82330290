import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../contexts/navigator';
import { useWriteLock } from '../contexts/useWriteLock';
import { Banner } from './Banner';

export function LapsedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigator = useNavigator();
  if (!useWriteLock().isLocked) return null;
  return (
    <Banner
      icon={Lock}
      tone="accent"
      title={t('common.lapsed.title')}
      message={t('common.lapsed.message')}
      action={{ label: t('common.lapsed.action'), onPress: () => navigator.open('Paywall') }}
    />
  );
}
