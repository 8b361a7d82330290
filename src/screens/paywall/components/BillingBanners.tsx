import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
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

const NOTICE_STYLES = {
  pending: { icon: Hourglass, tone: 'accent' },
  nothingToRestore: { icon: Info, tone: 'accent' },
  restored: { icon: CircleCheck, tone: 'success' },
} as const;

function NoticeBanner({ notice }: { notice: keyof typeof NOTICE_STYLES }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      isAlert
      {...NOTICE_STYLES[notice]}
      title={t(`paywall.${notice}.title`)}
      message={t(`paywall.${notice}.message`)}
    />
  );
}

interface OutcomeBannerProps {
  request: BillingRequest;
  isSubscribed: boolean;
}

export function OutcomeBanner({ request, isSubscribed }: OutcomeBannerProps): ReactElement | null {
  const { name, outcome, startRequest } = request;
  if (!name || !outcome) return null;
  // `EntitlementSummary` shows a new subscription, which also supersedes an earlier pending or failed purchase.
  if (isSubscribed && name === 'purchase') return null;

  switch (outcome.status) {
    case 'failed':
      return <FailureBanner failure={outcome.failure} onRetry={() => startRequest(name)} />;
    case 'subscribed':
      return isSubscribed ? <NoticeBanner notice="restored" /> : null;
    case 'pending':
    case 'nothingToRestore':
      return isSubscribed ? null : <NoticeBanner notice={outcome.status} />;
    default:
      return null;
  }
}
