import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRangeSelection } from '../../components/RangeSelector';
import { useQuery, useRecord, useToday } from '../../contexts/useQuery';
import { formatDay } from '../../i18n/format';
import { formatStrength } from '../../i18n/formatMedications';
import { ListLayout } from '../../layouts/List.layout';
import { MissingRecordPage } from '../../layouts/MissingRecord';
import { formatClockTime } from '../../lib/formatDates';
import { getDoseHistory } from '../../services/medications/history.service';
import { DoseRow } from './components/DoseRow';
import { HistorySummary } from './components/HistorySummary';

export function MedicationHistoryScreen({ medId }: { medId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const selection = useRangeSelection(30);
  const medication = useRecord('medication', medId);
  const history = useQuery(getDoseHistory, selection.range, medId);
  if (!medication) return <MissingRecordPage title={t('medications.detail.history')} />;

  return (
    <ListLayout
      title={medication.name}
      subtitle={t('medications.detail.history')}
      top={<HistorySummary selection={selection} history={history} />}
      sections={history.days.map(({ date, doses }) => ({
        key: date,
        title: formatDay(date, today),
        items: doses,
      }))}
      renderRow={(dose) => (
        <DoseRow
          dose={dose}
          title={[formatClockTime(dose.time), formatStrength(dose)].filter(Boolean).join(', ')}
        />
      )}
    />
  );
}
