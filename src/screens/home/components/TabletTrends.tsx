import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FluidTrendCard } from '../../../components/charts/FluidTrendCard';
import { UfTrendCard } from '../../../components/charts/UfTrendCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useQuery } from '../../../contexts/useQuery';
import { getLastSession } from '../../../services/dialysis.service';
import { listRecentFluidDays } from '../../../services/fluid.service';

export function FluidTrendSection(): ReactElement | null {
  const { t } = useTranslation();
  if (useQuery(listRecentFluidDays, 1).length === 0) return null;
  return (
    <>
      <SectionHeader title={t('fluid.trend.chart')} />
      <FluidTrendCard />
    </>
  );
}

export function UfTrendSection(): ReactElement | null {
  const { t } = useTranslation();
  if (!useQuery(getLastSession)) return null;
  return (
    <>
      <SectionHeader title={t('dialysis.trend.chart')} />
      <UfTrendCard />
    </>
  );
}
