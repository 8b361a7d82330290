import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_ICONS } from '../../../components/medications/formIcons';
import { useRangeSelection } from '../../../components/RangeSelector';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatusPill } from '../../../components/StatusPill';
import { useIsNarrow, type IconComponent, type Tone } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import type { DoseCounts, DoseStatus } from '../../../domain/medications/dose';
import { formatDay } from '../../../i18n/format';
import { formatDoseCounts } from '../../../i18n/formatMedications';
import { ListLayout } from '../../../layouts/List.layout';
import { TwoPaneLayout } from '../../../layouts/TwoPane.layout';
import { useDetailSelection } from '../../../layouts/useDetailSelection';
import { getDoseHistory } from '../../../services/medications/history.service';
import { HistorySummary } from '../components/HistorySummary';
import { STATUS_APPEARANCES } from '../doseAppearance';
import { DoseDayScreen } from '../DoseDay.screen';
import { MedicationHistoryScreen } from '../MedicationHistory.screen';
import type { MedsViewProps } from './view';

const GROUPINGS = ['byDay', 'byMedication'] as const;

interface HistoryItem {
  /** A date or a medication id. */
  id: string;
  title: string;
  counts: DoseCounts;
  appearance: { icon: IconComponent; tone: Tone };
}

/** One missed dose marks the day as missed. It is skipped only when no dose was taken. */
function getSummaryStatus(counts: DoseCounts): DoseStatus {
  return (['missed', 'taken', 'skipped'] as const).find((status) => counts[status] > 0) ?? 'notLogged';
}

export function HistoryView({ header, viewSelector }: MedsViewProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const rangeSelection = useRangeSelection(30);
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('byDay');
  const history = useQuery(getDoseHistory, rangeSelection.range);

  const isByDay = grouping === 'byDay';
  const items: HistoryItem[] = isByDay
    ? history.days.map(({ date, counts }) => ({
        id: date,
        title: formatDay(date, today),
        counts,
        appearance: STATUS_APPEARANCES[getSummaryStatus(counts)],
      }))
    : history.medications.map(({ medication, counts }) => ({
        id: medication.id,
        title: medication.name,
        counts,
        appearance: { icon: FORM_ICONS[medication.form], tone: 'meds' },
      }));
  const { selectedId, selectItem } = useDetailSelection(
    items.map(({ id }) => id),
    (id) =>
      isByDay ? navigator.open('DoseDay', { date: id }) : navigator.open('MedicationHistory', { medId: id }),
  );

  function renderRow({ id, title, counts, appearance }: HistoryItem): ReactElement {
    const hasMissed = counts.missed > 0;
    const missedLabel = hasMissed
      ? t('medications.history.counts.missed', { count: counts.missed })
      : undefined;
    const hasOthers = counts.taken + counts.skipped > 0;
    return (
      <Row
        {...(!isNarrow && appearance)}
        title={title}
        subtitle={hasMissed && !hasOthers ? undefined : formatDoseCounts({ ...counts, missed: 0 })}
        value={missedLabel && <StatusPill label={missedLabel} {...STATUS_APPEARANCES.missed} />}
        spokenValue={missedLabel}
        isSelected={id === selectedId}
        onPress={() => selectItem(id)}
      />
    );
  }

  return (
    <TwoPaneLayout
      detail={
        selectedId &&
        (isByDay ? <DoseDayScreen date={selectedId} /> : <MedicationHistoryScreen medId={selectedId} />)
      }
    >
      <ListLayout
        {...header}
        top={
          <>
            {viewSelector}
            <HistorySummary selection={rangeSelection} history={history} />
            {items.length > 0 && (
              <SegmentedControl
                label={t('medications.history.grouping')}
                options={GROUPINGS.map((value) => ({ value, label: t(`medications.history.${value}`) }))}
                value={grouping}
                onChange={(value) => setGrouping(value)}
              />
            )}
          </>
        }
        sections={[{ key: grouping, items }]}
        renderRow={renderRow}
      />
    </TwoPaneLayout>
  );
}
