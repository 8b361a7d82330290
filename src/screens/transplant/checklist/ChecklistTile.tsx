import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../../components/ProgressBar';
import { SummaryTile } from '../../../components/SummaryTile';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { getChecklistSummary } from '../../../services/transplant/checklist.service';

export function ChecklistTile(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { itemCount, currentCount, applicableCount, percent } = useQuery(getChecklistSummary);
  const isEmpty = itemCount === 0;
  const title = t('checklist.tile.title');

  return (
    <SummaryTile
      title={title}
      isEmpty={isEmpty}
      value={isEmpty ? t('checklist.tile.emptyValue') : t('checklist.percent', { percent })}
      caption={
        isEmpty
          ? t('checklist.tile.emptyMessage')
          : t('checklist.progress.current', { currentCount, applicableCount })
      }
      onPress={() => navigator.open('Checklist')}
    >
      <ProgressBar label={title} fraction={percent / 100} tone="success" />
    </SummaryTile>
  );
}
