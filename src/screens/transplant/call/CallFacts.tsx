import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FactRow } from '../../../components/FactRow';
import { RowGroup } from '../../../components/RowGroup';
import { useNavigator } from '../../../contexts/navigator';
import { useMeasures, useQuery, useToday } from '../../../contexts/useQuery';
import { formatDayAndTime, formatMeasure } from '../../../i18n/format';
import { formatPraPercent } from '../../../i18n/formatPra';
import { formatBloodType } from '../../../i18n/formatTransplant';
import { toCalendarDate } from '../../../lib/dates';
import { formatShortDate } from '../../../lib/formatDates';
import { getLastSession } from '../../../services/dialysis.service';
import { findProfile } from '../../../services/profile.service';
import { listRecentEvents } from '../../../services/transplant/event.service';
import { getPraSummary } from '../../../services/transplant/pra.service';
import { getLatestWeight } from '../../../services/vitals/latest.service';
import { CallMedications } from './CallMedications';

function WeightFact(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const measures = useMeasures();
  const latest = useQuery(getLatestWeight);
  const label = t('transplant.call.weight');
  if (!latest) return <FactRow label={label} value={undefined} />;

  const date = toCalendarDate(latest.takenAt);
  const weight = formatMeasure(latest.weightKg, measures.weight);
  return (
    <FactRow
      label={label}
      value={
        date === today
          ? t('transplant.call.weightToday', { weight })
          : t('transplant.call.weightOnDate', { weight, date: formatShortDate(date, today) })
      }
    />
  );
}

/** The answers to what a coordinator asks with an offer. */
export function CallFacts(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const { bloodType, allergies, modality } = useQuery(findProfile) ?? {};
  const latestPra = useQuery(getPraSummary)?.latest;
  const lastSession = useQuery(getLastSession);
  const eventLines = useQuery(listRecentEvents).map(({ kind, date }) =>
    t('transplant.call.event', {
      name: t(`careTeam.events.kinds.${kind}`),
      date: formatShortDate(date, today),
    }),
  );
  const noSessionText = modality === 'none' ? t('common.modality.none') : undefined;

  return (
    <RowGroup>
      <FactRow label={t('transplant.medical.bloodType')} value={bloodType && formatBloodType(bloodType)} />
      <FactRow
        label={latestPra?.type ?? t('transplant.call.pra')}
        value={latestPra && formatPraPercent(latestPra.percent)}
      />
      <FactRow
        label={t('transplant.call.lastDialysis')}
        value={lastSession ? formatDayAndTime(lastSession.startAt, today) : noSessionText}
      />
      <WeightFact />
      <FactRow label={t('transplant.medical.allergies')} value={allergies} />
      <FactRow
        label={t('transplant.call.recentEvents')}
        value={eventLines.join('\n') || t('transplant.call.noEvents')}
      />
      <CallMedications />
      <Button
        variant="plain"
        size="large"
        requiresWrite
        label={t('transplant.call.editMedical')}
        onPress={() => navigator.open('MedicalDetailsForm')}
      />
    </RowGroup>
  );
}
