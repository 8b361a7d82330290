import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { summarizeChecklist } from '../../../domain/transplant/checklist';
import { ListLayout } from '../../../layouts/List.layout';
import { TwoPaneLayout } from '../../../layouts/TwoPane.layout';
import { useDetailSelection } from '../../../layouts/useDetailSelection';
import { listChecklistEntries } from '../../../services/transplant/checklist.service';
import { ChecklistFooter } from './ChecklistFooter';
import { ChecklistItemScreen } from './ChecklistItem.screen';
import { ChecklistProgressCard } from './ChecklistProgressCard';
import { ChecklistRow } from './ChecklistRow';
import { CHECKLIST_FILTERS, createChecklistSections, type ChecklistFilter } from './checklistSections';
import { useChecklistActions } from './useChecklistActions';

export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { addStandardItems } = useChecklistActions();
  const entries = useQuery(listChecklistEntries);
  const [filter, setFilter] = useState<ChecklistFilter>('all');
  const sections = createChecklistSections(entries, filter);
  const { selectedId, selectItem } = useDetailSelection(
    sections.flatMap(({ items }) => items.map(({ id }) => id)),
    (itemId) => navigator.open('ChecklistItem', { itemId }),
  );

  const openForm = (): void => navigator.open('ChecklistItemForm');

  return (
    <TwoPaneLayout detail={selectedId && <ChecklistItemScreen key={selectedId} itemId={selectedId} />}>
      <ListLayout
        title={t('checklist.title')}
        subtitle={t('checklist.subtitle')}
        action={
          <IconButton
            variant="solid"
            icon={Plus}
            requiresWrite
            label={t('checklist.add')}
            onPress={openForm}
          />
        }
        emptyState={
          entries.length === 0 && (
            <EmptyState
              icon={ListChecks}
              tone="success"
              title={t('checklist.empty.title')}
              message={t('checklist.empty.message')}
            >
              <Button requiresWrite label={t('checklist.empty.useStandard')} onPress={addStandardItems} />
              <Button variant="plain" requiresWrite label={t('checklist.empty.addOwn')} onPress={openForm} />
            </EmptyState>
          )
        }
        top={
          <>
            <ChecklistProgressCard summary={summarizeChecklist(entries)} />
            <SegmentedControl<ChecklistFilter>
              label={t('checklist.filter.label')}
              options={CHECKLIST_FILTERS.map((value) => ({ value, label: t(`checklist.filter.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
            {filter !== 'all' && sections.length === 0 && (
              <Text tone="muted" className="py-8 text-center">
                {t(`checklist.filter.empty.${filter}`)}
              </Text>
            )}
          </>
        }
        sections={sections}
        renderRow={(entry) => (
          <ChecklistRow
            entry={entry}
            isSelected={entry.id === selectedId}
            onPress={() => selectItem(entry.id)}
          />
        )}
        bottom={<ChecklistFooter itemCount={entries.length} />}
      />
    </TwoPaneLayout>
  );
}
