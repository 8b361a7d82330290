import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { BillingFailure } from '../../../ports/Billing';
import type { BillingRequest } from '../hooks/useBillingRequest';

export function FailureBanner({
  failure,
  onRetry,
}: {
  failure: BillingFailure;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isUnreachable = failure === 'unreachable';
  return (
    <Banner
      isAlert
      icon={isUnreachable ? CloudOff : CircleAlert}
      tone={isUnreachable ? 'warning' : 'danger'}
      title={t(`paywall.failure.${failure}.title`)}
      message={t(`paywall.failure.${failure}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface OutcomeBannerProps {
  request: BillingRequest;
  isSubscribed: boolean;
}

/** A cancelled request needs no message, and `EntitlementSummary` shows a new subscription. */
export function OutcomeBanner({ request, isSubscribed }: OutcomeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { name, outcome, startRequest } = request;
  const isSuperseded = isSubscribed && name === 'purchase';
  if (!name || !outcome || isSuperseded) return null;

  if (outcome.status === 'failed') {
    return <FailureBanner failure={outcome.failure} onRetry={() => startRequest(name)} />;
  }
  if (isSubscribed || (outcome.status !== 'pending' && outcome.status !== 'nothingToRestore')) return null;
  return (
    <Banner
      isAlert
      icon={outcome.status === 'pending' ? Hourglass : Info}
      tone="accent"
      title={t(`paywall.${outcome.status}.title`)}
      message={t(`paywall.${outcome.status}.message`)}
    />
  );
}
