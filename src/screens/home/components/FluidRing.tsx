import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '../../../components/ProgressRing';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useIsStacked } from '../../../components/theme';
import { getFluidStatus, isLimitReached, type FluidTotal } from '../../../domain/fluid/fluid';
import { formatMeasure, formatMeasureValue, getUnitLabel } from '../../../i18n/format';
import type { Measure } from '../../../lib/measures';

export function FluidRing({ total, measure }: { total: FluidTotal; measure: Measure }): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { totalMl, limitMl = 0 } = total;
  const status = getFluidStatus(total);
  const isWarning = isLimitReached(total);

  const totalText = formatMeasureValue(totalMl, measure);
  const limitText = formatMeasure(limitMl, measure);
  const statusText =
    status === 'noLimit'
      ? undefined
      : t(`fluid.status.${status}`, { amount: formatMeasure(Math.abs(limitMl - totalMl), measure) });
  const spokenText = statusText
    ? t('fluid.ring', { total: totalText, limit: limitText, status: statusText })
    : t('fluid.ringNoLimit', { total: formatMeasure(totalMl, measure) });
  const statusPill = statusText && (
    <StatusPill
      label={statusText}
      tone={isWarning ? 'warning' : 'accent'}
      icon={isWarning ? TriangleAlert : undefined}
    />
  );

  return (
    <View accessible role="img" aria-label={spokenText} className="items-center">
      <View className="-mb-6">
        <ProgressRing
          arcDegrees={270}
          size={isStacked ? 240 : 208}
          strokeWidth={16}
          fraction={statusText ? totalMl / limitMl : 0}
          color={isWarning ? 'warning-fill' : 'accent'}
        >
          <Text variant="hero">{totalText}</Text>
          <Text variant="secondary">
            {statusText ? t('fluid.ofLimit', { limit: limitText }) : getUnitLabel(measure)}
          </Text>
          {!isStacked && <View className="mt-1">{statusPill}</View>}
        </ProgressRing>
      </View>
      {isStacked && statusPill}
    </View>
  );
}
