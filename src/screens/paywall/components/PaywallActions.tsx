import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import type { Plan } from '../../../domain/entitlement/plans';
import { formatBilledPrice } from '../formatPlan';
import type { BillingRequest } from '../hooks/useBillingRequest';
import { OutcomeBanner } from './BillingBanners';

interface PaywallActionsProps {
  request: BillingRequest;
  isSubscribed: boolean;
  /** Absent until the plans have loaded. */
  selectedPlan: Plan | undefined;
}

export function PaywallActions({ request, isSubscribed, selectedPlan }: PaywallActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { busyName, startRequest } = request;

  return (
    <View className="gap-2">
      <OutcomeBanner request={request} isSubscribed={isSubscribed} />
      {isSubscribed && <Button size="large" label={t('common.done')} onPress={navigator.goBack} />}
      {!isSubscribed && selectedPlan && (
        <>
          <Text variant="secondary" className="text-center">
            {t('paywall.subscribeTerms', { billedPrice: formatBilledPrice(selectedPlan) })}
          </Text>
          <Button
            size="large"
            label={t('paywall.subscribe')}
            isBusy={busyName === 'purchase'}
            isDisabled={busyName !== undefined}
            onPress={() => startRequest('purchase')}
          />
        </>
      )}
      <View className="flex-row flex-wrap justify-center">
        {(['restore', 'manage'] as const).map((name) => (
          <Button
            key={name}
            variant="plain"
            size="small"
            className="max-w-full px-2.5"
            label={t(`paywall.${name}`)}
            isBusy={busyName === name}
            isDisabled={busyName !== undefined}
            onPress={() => startRequest(name)}
          />
        ))}
      </View>
    </View>
  );
}
