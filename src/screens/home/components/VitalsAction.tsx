import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../../../contexts/navigator';
import { QuickAction } from './QuickAction';

export function VitalsAction(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <QuickAction
      icon={HeartPulse}
      tone="vitals"
      label={t('vitals.log')}
      onPress={() => navigator.open('VitalsForm')}
    />
  );
}
