import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sparkline } from '../../../components/charts/Sparkline';
import { SummaryTile } from '../../../components/SummaryTile';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { summarizePra } from '../../../domain/transplant/pra';
import { formatPraPercent } from '../../../i18n/formatPra';
import { formatDate } from '../../../lib/formatDates';
import { listPraEntries } from '../../../services/transplant/pra.service';
import { toPraPoints } from './toPraPoints';

/** The half-width tile of the Transplant overview. */
export function PraTile(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const entries = useQuery(listPraEntries);
  const summary = summarizePra(entries);

  function getCaption(): string {
    if (!summary) return t('pra.tile.emptyHint');
    if (entries.length === 1) return formatDate(summary.latest.date);
    return t('pra.peak', { percent: formatPraPercent(summary.peak.percent) });
  }

  return (
    <SummaryTile
      title={summary?.latest.type ?? t('pra.tile.title')}
      value={summary ? formatPraPercent(summary.latest.percent) : t('pra.tile.empty')}
      isEmpty={!summary}
      caption={getCaption()}
      onPress={() => navigator.open('PraHistory')}
    >
      <Sparkline points={toPraPoints(entries)} tone="labs" height={20} />
    </SummaryTile>
  );
}
