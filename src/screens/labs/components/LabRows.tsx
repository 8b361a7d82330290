import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeletableRow } from '../../../components/DeletableRow';
import { Quantity } from '../../../components/Quantity';
import { Row, type RowProps } from '../../../components/Row';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useToday } from '../../../contexts/useQuery';
import { useDeleteRecord } from '../../../contexts/useWrite';
import type { FlaggedLabResult } from '../../../domain/labs/flags';
import type { LabTest } from '../../../domain/labs/lab';
import { formatLabFlag, formatLabResult, formatLabValue } from '../../../i18n/formatLabs';
import { formatDate, formatShortDate } from '../../../lib/formatDates';
import { LabFlagPill } from './LabFlagPill';

function describeResult(result: FlaggedLabResult): string {
  return [formatLabResult(result), result.flag && formatLabFlag(result.flag)].filter(Boolean).join(', ');
}

interface LabTestRowProps extends Pick<RowProps, 'isSelected' | 'onPress'> {
  test: LabTest;
  latest: FlaggedLabResult | undefined;
}

export function LabTestRow({ test, latest, ...rowProps }: LabTestRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isStacked = useIsStacked();
  if (!latest) return <Row title={test.name} subtitle={t('labs.noResults')} {...rowProps} />;
  return (
    <Row
      title={test.name}
      subtitle={[formatShortDate(latest.drawnAt, today), latest.timing && t(`labs.timing.${latest.timing}`)]
        .filter(Boolean)
        .join(', ')}
      value={
        <View className={cn('shrink gap-1', isStacked ? 'items-start' : 'items-end')}>
          <Quantity value={formatLabValue(latest)} unit={latest.unit} />
          <LabFlagPill flag={latest.flag} />
        </View>
      }
      spokenValue={describeResult(latest)}
      {...rowProps}
    />
  );
}

/** Shows the unit only when it differs from `testUnit`, which the page already shows. */
export function LabResultRow({
  result,
  testUnit,
}: {
  result: FlaggedLabResult;
  testUnit: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const deleteWithUndo = useDeleteRecord();
  return (
    <DeletableRow
      title={formatDate(result.drawnAt)}
      subtitle={[result.timing && t(`labs.timing.${result.timing}`), result.note].filter(Boolean).join(', ')}
      value={
        <>
          <LabFlagPill flag={result.flag} />
          <Quantity
            value={formatLabValue(result)}
            unit={result.unit === testUnit ? undefined : result.unit}
          />
        </>
      }
      spokenValue={describeResult(result)}
      hasChevron={false}
      requiresWrite
      onPress={() => navigator.open('LabResult', { resultId: result.id })}
      onDelete={() => deleteWithUndo('labResult', result.id, t('labs.form.deleted'))}
    />
  );
}
