import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useNavigator } from '../../../contexts/navigator';

export function LogVitalsButton({ isIconOnly = false }: { isIconOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const Control = isIconOnly ? IconButton : Button;
  return (
    <Control
      variant="solid"
      icon={Plus}
      requiresWrite
      label={t('vitals.log')}
      onPress={() => navigator.open('VitalsForm')}
    />
  );
}

export function VitalsEmptyState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={HeartPulse}
      tone="vitals"
      title={t('vitals.emptyTitle')}
      message={t('vitals.emptyMessage')}
    >
      <LogVitalsButton />
    </EmptyState>
  );
}
