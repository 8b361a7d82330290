import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../contexts/navigator';
import { useQuery } from '../../contexts/useQuery';
import { formatLabRange } from '../../i18n/formatLabs';
import { ListLayout } from '../../layouts/List.layout';
import { MissingRecordPage } from '../../layouts/MissingRecord';
import { DetailPaneContext } from '../../layouts/pane';
import { usePageLimit } from '../../layouts/usePageLimit';
import {
  findUrgentLabResult,
  getLabHistory,
  RECENT_RESULT_COUNT,
} from '../../services/labs/labResults.service';
import { LabChartCard } from './components/LabChartCard';
import { LabResultRow } from './components/LabRows';
import { PotassiumPrompt } from './components/PotassiumPrompt';
import { TestActions } from './components/TestActions';

export function LabDetailScreen({ testId }: { testId: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isDetailPane = use(DetailPaneContext);
  const { limit, loadNextPage } = usePageLimit(RECENT_RESULT_COUNT);
  const history = useQuery(getLabHistory, testId, limit);
  const urgentResult = useQuery(findUrgentLabResult);
  if (!history) return <MissingRecordPage title={t('labs.title')} />;

  const { test, results } = history;
  const [latest] = results;
  const range = formatLabRange(test.id, history.range, test.unit);
  const addProps = { icon: Plus, requiresWrite: true, onPress: () => navigator.open('LabDraw', { testId }) };

  return (
    <ListLayout
      title={test.name}
      subtitle={range ? t('labs.detail.range', { range }) : t('labs.range.none')}
      action={
        <IconButton
          variant={isDetailPane ? 'tinted' : 'solid'}
          label={t('labs.detail.addNamed', { name: test.name })}
          {...addProps}
        />
      }
      top={
        <>
          {!isDetailPane && urgentResult?.testId === testId && <PotassiumPrompt result={urgentResult} />}
          {latest ? (
            <LabChartCard history={history} latest={latest} />
          ) : (
            <EmptyState
              icon={FlaskConical}
              tone="labs"
              title={t('labs.noResults')}
              message={t('labs.detail.emptyMessage')}
            >
              <Button label={t('labs.detail.add')} {...addProps} />
            </EmptyState>
          )}
          <TestActions test={test} hasRange={range !== undefined} />
        </>
      }
      sections={
        latest ? [{ key: 'history', title: t('labs.detail.history'), aside: test.unit, items: results }] : []
      }
      renderRow={(result) => <LabResultRow result={result} testUnit={test.unit} />}
      onEndReached={results.length === limit ? loadNextPage : undefined}
    />
  );
}
