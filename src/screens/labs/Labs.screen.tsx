import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useNavigator } from '../../contexts/navigator';
import { useQuery, useToday } from '../../contexts/useQuery';
import { getLabCategory } from '../../domain/labs/catalog';
import { LAB_CATEGORIES } from '../../domain/labs/catalog/catalogTest';
import { ListLayout } from '../../layouts/List.layout';
import { TwoPaneLayout } from '../../layouts/TwoPane.layout';
import { useDetailSelection } from '../../layouts/useDetailSelection';
import { formatShortDate } from '../../lib/formatDates';
import { findUrgentLabResult, listLabOverview } from '../../services/labs/labResults.service';
import { LabTestRow } from './components/LabRows';
import { PotassiumPrompt } from './components/PotassiumPrompt';
import { TestSearch } from './components/TestSearch';
import { LabDetailScreen } from './LabDetail.screen';
import { searchLabTests } from './searchLabTests';

export function LabsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const overview = useQuery(listLabOverview);
  const urgentResult = useQuery(findUrgentLabResult);
  const [query, setQuery] = useState('');

  const tests = overview.map(({ test }) => test);
  const latestByTestId = new Map(overview.map(({ test, results }) => [test.id, results[0]]));
  const lastDrawnAt = overview
    .flatMap(({ results }) => results.map(({ drawnAt }) => drawnAt))
    .sort()
    .at(-1);
  const matches = searchLabTests(tests, query);
  const { selectedId, selectItem } = useDetailSelection(
    (matches.length > 0 ? matches : tests).map(({ id }) => id),
    (testId) => navigator.open('LabDetail', { testId }),
  );

  const addProps = {
    icon: Plus,
    requiresWrite: true,
    label: t('labs.add'),
    onPress: () => navigator.open('LabDraw'),
  };

  const sections = LAB_CATEGORIES.map((category) => ({
    key: category,
    title: t(`labs.categories.${category}`),
    items: matches.filter(({ id }) => getLabCategory(id) === category),
  })).filter(({ items }) => items.length > 0);

  return (
    <TwoPaneLayout detail={selectedId && <LabDetailScreen key={selectedId} testId={selectedId} />}>
      <ListLayout
        isTabRoot
        title={t('labs.title')}
        subtitle={
          lastDrawnAt ? t('labs.lastDraw', { date: formatShortDate(lastDrawnAt, today) }) : t('labs.subtitle')
        }
        action={<IconButton variant="solid" {...addProps} />}
        emptyState={
          tests.length === 0 && (
            <EmptyState
              icon={FlaskConical}
              tone="labs"
              title={t('labs.emptyTitle')}
              message={t('labs.emptyMessage')}
            >
              <Button {...addProps} />
            </EmptyState>
          )
        }
        top={
          <>
            {urgentResult && <PotassiumPrompt result={urgentResult} />}
            <TestSearch
              query={query}
              onChange={setQuery}
              hasMatches={matches.length > 0}
              className="bg-surface"
            />
          </>
        }
        sections={sections}
        renderRow={(test) => (
          <LabTestRow
            test={test}
            latest={latestByTestId.get(test.id)}
            isSelected={test.id === selectedId}
            onPress={() => selectItem(test.id)}
          />
        )}
        bottom={
          matches.length > 0 && (
            <Text variant="secondary" className="px-1.5">
              {t('labs.rangeNote')}
            </Text>
          )
        }
      />
    </TwoPaneLayout>
  );
}
