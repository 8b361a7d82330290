import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../../contexts/navigator';
import { useQuery } from '../../contexts/useQuery';
import { getEntitlement, getTrialDaysLeft } from '../../services/entitlement.service';
import { Row } from '../Row';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { state } = useQuery(getEntitlement);
  const trialDaysLeft = useQuery(getTrialDaysLeft) ?? 0;
  return (
    <Row
      icon={CreditCard}
      tone="labs"
      title={t('paywall.title')}
      subtitle={t(`settings.subscription.${state}`, { count: trialDaysLeft })}
      onPress={() => navigator.open('Paywall')}
    />
  );
}
