import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useFormIcon } from '../../../components/medications/formIcons';
import { useRangeSelection } from '../../../components/RangeSelector';
import { NotificationBanner } from '../../../components/reminders/NotificationBanner';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useIsTablet } from '../../../components/theme';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { isAsNeeded, type Medication } from '../../../domain/medications/medication';
import { formatDayAndTime } from '../../../i18n/format';
import { formatAmountAndNote, formatMedicationName } from '../../../i18n/formatMedications';
import { PageLayout } from '../../../layouts/Page.layout';
import { getNextDose } from '../../../services/medications/dose.service';
import type { DoseGroup } from '../../../services/medications/doseDay.service';
import { getDoseHistory } from '../../../services/medications/history.service';
import { listMedicationsWithStock } from '../../../services/medications/stock.service';
import { DoseGroups } from '../components/DoseGroups';
import { HistorySummary } from '../components/HistorySummary';
import { StockBanners } from '../components/StockBanners';
import { useMedicationActions } from '../useMedicationActions';
import type { MedsViewProps } from './view';

function NoDosesToday(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const nextDose = useQuery(getNextDose);
  const message = nextDose
    ? t('medications.today.nextDose', {
        name: nextDose.medication.name,
        time: formatDayAndTime(nextDose.scheduledAt, today),
      })
    : t('medications.today.noNextDose');
  return (
    <EmptyState
      icon={CalendarCheck}
      tone="meds"
      title={t('medications.today.emptyTitle')}
      message={message}
    />
  );
}

function AsNeededRow({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const { logDoseNow } = useMedicationActions(medication);
  const icon = useFormIcon(medication.form);
  const label = t('medications.dose.logNow');
  return (
    <Row
      icon={icon}
      tone="meds"
      title={formatMedicationName(medication)}
      subtitle={formatAmountAndNote(medication)}
      action={
        <Button
          size="small"
          variant="tinted"
          requiresWrite
          label={label}
          accessibleName={t('medications.dose.actionName', { action: label, name: medication.name })}
          onPress={logDoseNow}
        />
      }
    />
  );
}

/** Fills a tablet's second column, so that the view selector stays where the other two views have it. */
function RecentHistory(): ReactElement {
  const { t } = useTranslation();
  const selection = useRangeSelection(7);
  const history = useQuery(getDoseHistory, selection.range);
  return (
    <>
      <SectionHeader title={t('medications.views.history')} />
      <HistorySummary selection={selection} history={history} />
    </>
  );
}

export function TodayView({
  header,
  viewSelector,
  groups,
}: MedsViewProps & { groups: DoseGroup[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isTablet = useIsTablet();
  const items = useQuery(listMedicationsWithStock);
  const asNeeded = items.filter(({ medication }) => medication.active && isAsNeeded(medication));

  return (
    <PageLayout {...header} secondColumn={isTablet ? <RecentHistory /> : undefined}>
      {viewSelector}
      <NotificationBanner />
      <StockBanners items={items} />
      {groups.length === 0 && asNeeded.length === 0 && <NoDosesToday />}
      <DoseGroups groups={groups} date={today} />
      {asNeeded.length > 0 && (
        <>
          <SectionHeader title={t('medications.schedule.asNeeded')} />
          <RowGroup>
            {asNeeded.map(({ medication }) => (
              <AsNeededRow key={medication.id} medication={medication} />
            ))}
          </RowGroup>
        </>
      )}
      {groups.length > 0 && (
        <Text variant="secondary" className="px-1.5">
          {t('medications.today.localTime')}
        </Text>
      )}
    </PageLayout>
  );
}
