import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { FluidTrendCard } from '../../components/charts/FluidTrendCard';
import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../contexts/navigator';
import { useMeasures, useQuery, useToday } from '../../contexts/useQuery';
import { formatDay, formatMeasure, formatMeasureValue } from '../../i18n/format';
import { ListLayout } from '../../layouts/List.layout';
import { usePageLimit } from '../../layouts/usePageLimit';
import { listRecentFluidDays } from '../../services/fluid.service';
import { getFluidLimitOn } from '../../services/profile.service';
import { FluidEntryRow } from './components/FluidEntryRow';

const DAYS_PER_PAGE = 7;

export function FluidLogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const { drink } = useMeasures();
  const { limit: dayCount, loadNextPage } = usePageLimit(DAYS_PER_PAGE);
  const days = useQuery(listRecentFluidDays, dayCount);
  const currentLimitMl = useQuery(getFluidLimitOn, today);

  const openForm = (): void => navigator.open('FluidEntry');

  const sections = days.map(({ date, entries, totalMl, limitMl }) => ({
    key: date,
    title: formatDay(date, today),
    aside:
      limitMl === undefined
        ? formatMeasure(totalMl, drink)
        : t('fluid.log.dayTotal', {
            total: formatMeasureValue(totalMl, drink),
            limit: formatMeasure(limitMl, drink),
          }),
    items: entries,
  }));

  return (
    <ListLayout
      title={t('fluid.log.title')}
      subtitle={
        currentLimitMl === undefined
          ? t('fluid.log.noLimit')
          : t('fluid.log.limit', { limit: formatMeasure(currentLimitMl, drink) })
      }
      action={
        <IconButton variant="solid" icon={Plus} requiresWrite label={t('fluid.log.add')} onPress={openForm} />
      }
      emptyState={
        <EmptyState
          icon={Droplet}
          tone="accent"
          title={t('fluid.log.emptyTitle')}
          message={t('fluid.log.emptyMessage')}
        >
          <Button icon={Plus} requiresWrite label={t('fluid.log.add')} onPress={openForm} />
        </EmptyState>
      }
      top={<FluidTrendCard />}
      sections={sections}
      renderRow={(entry) => <FluidEntryRow entry={entry} />}
      onEndReached={days.length === dayCount ? loadNextPage : undefined}
    />
  );
}
