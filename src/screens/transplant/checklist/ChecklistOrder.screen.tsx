import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useQuery } from '../../../contexts/useQuery';
import { useWrite } from '../../../contexts/useWrite';
import type { ChecklistItem } from '../../../domain/transplant/checklist';
import { PageLayout } from '../../../layouts/Page.layout';
import { groupBy } from '../../../lib/collections';
import { listChecklistEntries, moveChecklistItem } from '../../../services/transplant/checklist.service';

interface MovableRowProps {
  item: ChecklistItem;
  /** Within the item's group. */
  index: number;
  itemCount: number;
}

function MovableRow({ item, index, itemCount }: MovableRowProps): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { title } = item;

  function moveItem(offset: -1 | 1): void {
    if (!runWrite({ write: (runtime) => moveChecklistItem(runtime, item, offset) })) return;
    const position = index + offset + 1;
    AccessibilityInfo.announceForAccessibility(t('checklist.order.moved', { title, position, itemCount }));
  }

  return (
    <Row
      title={title}
      action={
        <>
          <IconButton
            icon={ArrowUp}
            requiresWrite
            label={t('checklist.order.moveUp', { title })}
            isDisabled={index === 0}
            onPress={() => moveItem(-1)}
          />
          <IconButton
            icon={ArrowDown}
            requiresWrite
            label={t('checklist.order.moveDown', { title })}
            isDisabled={index === itemCount - 1}
            onPress={() => moveItem(1)}
          />
        </>
      }
    />
  );
}

export function ChecklistOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const entriesByGroup = groupBy(useQuery(listChecklistEntries), ({ item }) => item.group);
  return (
    <PageLayout title={t('checklist.order.title')} subtitle={t('checklist.order.subtitle')}>
      {[...entriesByGroup].map(([group, entries]) => (
        <Fragment key={group}>
          <SectionHeader title={t(`checklist.groups.${group}`)} />
          <RowGroup>
            {entries.map(({ item }, index) => (
              <MovableRow key={item.id} item={item} index={index} itemCount={entries.length} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </PageLayout>
  );
}
