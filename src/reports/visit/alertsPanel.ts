import { getEffluentAlert } from '../../domain/dialysis/session';
import { isPeritoneal } from '../../domain/vitals/symptoms';
import { t } from '../../i18n';
import { formatMeasure } from '../../i18n/format';
import { compareStrings } from '../../lib/collections';
import type { Instant } from '../../lib/dates';
import { hasFever } from '../figures';
import type { TableSection } from '../kit/section';
import { toAlertCell } from '../kit/table';
import { formatDateAndTime } from '../panels';
import type { VisitData } from '../reportData';

interface Alert {
  time: Instant;
  text: string;
}

function listEffluentAlerts({ dialysisDays }: VisitData): Alert[] {
  return dialysisDays
    .flatMap(({ sessions }) => sessions)
    .flatMap(({ kind, effluent, startAt }) => {
      const alert = getEffluentAlert(kind, effluent);
      return alert ? { time: startAt, text: t(`reports.pdf.alerts.effluent.${alert}`) } : [];
    });
}

function listFeverAlerts({ readings, measures }: VisitData): Alert[] {
  return readings.flatMap(({ tempC, takenAt }) => {
    if (tempC === undefined || !hasFever(tempC)) return [];
    const temperature = formatMeasure(tempC, measures.temperature);
    return { time: takenAt, text: t('reports.pdf.alerts.feverValue', { temperature }) };
  });
}

/** Lists cloudy or bloody effluent and fever, newest first. Its title names only what the report covers. */
export function createAlertsPanel(data: VisitData): TableSection | undefined {
  const { sections, profile, today } = data;
  const effluentAlerts = sections.includes('dialysis') ? listEffluentAlerts(data) : [];
  const coversEffluent =
    effluentAlerts.length > 0 || (sections.includes('dialysis') && isPeritoneal(profile.modality));
  const coversFever = sections.includes('vitals');
  if (!coversEffluent && !coversFever) return undefined;

  const effluentTitle = t(
    coversFever ? 'reports.pdf.alerts.effluentAndFever' : 'reports.pdf.alerts.effluent.cloudy',
  );
  return {
    title: coversEffluent ? effluentTitle : t('reports.pdf.alerts.fever'),
    tone: 'danger',
    columns: [{ weight: 1 }, { weight: 1.2, isRightAligned: true }],
    rows: [...effluentAlerts, ...(coversFever ? listFeverAlerts(data) : [])]
      .sort((left, right) => compareStrings(right.time, left.time))
      .map(({ time, text }) => ({ cells: [toAlertCell(text), formatDateAndTime(time, today)] })),
  };
}
