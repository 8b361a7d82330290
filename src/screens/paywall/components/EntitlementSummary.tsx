import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useQuery, useToday } from '../../../contexts/useQuery';
import type { Entitlement } from '../../../domain/entitlement/entitlement';
import { t } from '../../../i18n';
import { toCalendarDate, type CalendarDate } from '../../../lib/dates';
import { formatShortDate } from '../../../lib/formatDates';
import { getTrialDaysLeft } from '../../../services/entitlement.service';

const PILL_STYLES = {
  trial: { icon: Clock, tone: 'accent' },
  active: { icon: CircleCheck, tone: 'success' },
  lapsed: { icon: Lock, tone: 'warning' },
} as const;

function formatMessage({ state, trialEndsAt, expiresAt }: Entitlement, today: CalendarDate): string {
  if (state === 'lapsed') return t('paywall.status.lapsed.message');
  if (state === 'trial') {
    return t('paywall.status.trial.message', { date: formatShortDate(toCalendarDate(trialEndsAt), today) });
  }
  // The expiry date is in the past during a grace period and while the store is unreachable.
  const expiryDate = expiresAt && toCalendarDate(expiresAt);
  return expiryDate && expiryDate >= today
    ? t('paywall.status.active.paidThrough', { date: formatShortDate(expiryDate, today) })
    : t('paywall.status.active.message');
}

export function EntitlementSummary({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const trialDaysLeft = useQuery(getTrialDaysLeft) ?? 0;
  const { state } = entitlement;
  const title = t(`paywall.status.${state}.title`);
  const pillLabel =
    state === 'trial'
      ? t('paywall.status.trial.pill', { count: trialDaysLeft })
      : t(`paywall.status.${state}.pill`);
  useAnnouncement(title);

  return (
    <View className="items-center gap-2 px-2 pb-2">
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <View className="flex-row">
        <StatusPill label={pillLabel} {...PILL_STYLES[state]} />
      </View>
      <Text tone="muted" className="text-center">
        {formatMessage(entitlement, today)}
      </Text>
    </View>
  );
}
