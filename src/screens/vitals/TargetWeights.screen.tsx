import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { DeletableRow } from '../../components/DeletableRow';
import { EmptyState } from '../../components/EmptyState';
import { StatusPill } from '../../components/StatusPill';
import { useNavigator } from '../../contexts/navigator';
import { useMeasures, useQuery } from '../../contexts/useQuery';
import { useDeleteRecord } from '../../contexts/useWrite';
import type { TargetWeight } from '../../domain/vitals/targetWeight';
import { formatMeasure } from '../../i18n/format';
import { ListLayout } from '../../layouts/List.layout';
import { usePageLimit } from '../../layouts/usePageLimit';
import { formatDate } from '../../lib/formatDates';
import { listTargetWeights } from '../../services/vitals/trends.service';

const TARGETS_PER_PAGE = 20;

function TargetRow({ target, isCurrent }: { target: TargetWeight; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const deleteWithUndo = useDeleteRecord();
  const { weight } = useMeasures();
  const status = isCurrent ? t('vitals.target.current') : undefined;
  return (
    <DeletableRow
      icon={Target}
      tone={isCurrent ? 'accent' : 'muted'}
      title={formatMeasure(target.weightKg, weight)}
      subtitle={t('vitals.target.since', { date: formatDate(target.startsOn) })}
      value={status && <StatusPill tone="accent" icon={Check} label={status} />}
      spokenValue={status}
      requiresWrite
      onPress={() => navigator.open('TargetWeightForm', { targetId: target.id })}
      onDelete={() => deleteWithUndo('targetWeight', target.id, t('vitals.target.deleted'))}
    />
  );
}

export function TargetWeightsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { limit, loadNextPage } = usePageLimit(TARGETS_PER_PAGE);
  const targets = useQuery(listTargetWeights, limit);

  const addProps = {
    icon: Plus,
    requiresWrite: true,
    label: t('vitals.target.set'),
    onPress: () => navigator.open('TargetWeightForm'),
  };

  return (
    <ListLayout
      title={t('vitals.target.title')}
      subtitle={t('vitals.target.subtitle')}
      action={<IconButton variant="solid" {...addProps} />}
      emptyState={
        <EmptyState
          icon={Target}
          tone="accent"
          title={t('vitals.target.emptyTitle')}
          message={t('vitals.target.emptyMessage')}
        >
          <Button {...addProps} />
        </EmptyState>
      }
      sections={[{ key: 'targets', items: targets }]}
      renderRow={(target) => <TargetRow target={target} isCurrent={target === targets[0]} />}
      onEndReached={targets.length === limit ? loadNextPage : undefined}
    />
  );
}
