import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useQuery, useToday } from '../../contexts/useQuery';
import { calendarDateSchema } from '../../domain/record';
import { formatDay } from '../../i18n/format';
import { PageLayout } from '../../layouts/Page.layout';
import { getDoseDay } from '../../services/medications/doseDay.service';
import { DoseGroups } from './components/DoseGroups';

/** `date` can come from a deep link. An invalid or future date shows today. */
export function DoseDayScreen({ date: requestedDate }: { date: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const date =
    calendarDateSchema.safeParse(requestedDate).success && requestedDate < today ? requestedDate : today;
  const { groups, scheduledCount, takenCount } = useQuery(getDoseDay, date);

  return (
    <PageLayout
      title={formatDay(date, today)}
      subtitle={
        scheduledCount > 0
          ? t('medications.history.dayProgress', { taken: takenCount, count: scheduledCount })
          : undefined
      }
    >
      <DoseGroups groups={groups} date={date} />
      {groups.length === 0 ? (
        <Card>
          <Text tone="muted">{t('medications.history.emptyDay')}</Text>
        </Card>
      ) : (
        <Text variant="secondary" className="px-1.5">
          {t('medications.history.dayHint')}
        </Text>
      )}
    </PageLayout>
  );
}
