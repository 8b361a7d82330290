import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useLogDoses } from '../../../components/medications/useLogDoses';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import type { CalendarDate } from '../../../lib/dates';
import { formatClockTime } from '../../../lib/formatDates';
import { isAwaitingAction, type DoseGroup } from '../../../services/medications/doseDay.service';
import { DoseRow } from './DoseRow';
import { DueDose } from './DueDose';

function DoseGroupCard({ group, date }: { group: DoseGroup; date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const logDoses = useLogDoses();
  const { phase, doses } = group;
  const dueDoses = phase === 'due' ? doses.filter(isAwaitingAction) : [];
  const time = formatClockTime(group.time);

  return (
    <>
      <SectionHeader
        title={group.date === date ? time : t('common.dayAndTime', { day: t('common.yesterday'), time })}
        aside={phase === 'earlier' ? undefined : t(`medications.today.${phase}`)}
      />
      <RowGroup>
        {doses.map((dose) =>
          dueDoses.includes(dose) ? (
            <DueDose key={dose.id} dose={dose} />
          ) : (
            <DoseRow key={dose.id} dose={dose} />
          ),
        )}
        {dueDoses.length > 1 && (
          <Button
            variant="plain"
            size="large"
            icon={CheckCheck}
            requiresWrite
            label={t('medications.dose.markAllTaken', { count: dueDoses.length })}
            onPress={() => logDoses(dueDoses, 'taken')}
          />
        )}
      </RowGroup>
    </>
  );
}

/** One card for each dose time on `date`. */
export function DoseGroups({
  groups,
  date,
}: {
  groups: readonly DoseGroup[];
  date: CalendarDate;
}): ReactElement {
  return (
    <>
      {groups.map((group) => (
        <DoseGroupCard key={group.date + group.time} group={group} date={date} />
      ))}
    </>
  );
}
