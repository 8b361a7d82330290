import Pencil from 'lucide-react-native/icons/pencil';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DeleteButton } from '../../../components/DeleteButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery, useToday } from '../../../contexts/useQuery';
import { evaluateItem, type ChecklistItem } from '../../../domain/transplant/checklist';
import { MissingRecordPage } from '../../../layouts/MissingRecord';
import { PageLayout } from '../../../layouts/Page.layout';
import { DetailPaneContext } from '../../../layouts/pane';
import { getChecklistItem } from '../../../services/transplant/checklistBooking.service';
import { ItemHistory } from './ItemHistory';
import { ItemSettings } from './ItemSettings';
import { ItemStatusCard } from './ItemStatusCard';
import { useChecklistActions } from './useChecklistActions';

function ItemPage({ item }: { item: ChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const isDetailPane = use(DetailPaneContext);
  const { deleteItem } = useChecklistActions();

  function handleDelete(): void {
    if (deleteItem(item) && !isDetailPane) navigator.goBack();
  }

  return (
    <PageLayout
      title={item.title}
      subtitle={t(`checklist.groups.${item.group}`)}
      action={
        <IconButton
          icon={Pencil}
          requiresWrite
          label={t('checklist.form.editTitle')}
          onPress={() => navigator.open('ChecklistItemForm', { itemId: item.id })}
        />
      }
    >
      <ItemStatusCard entry={evaluateItem(item, today)} />
      <ItemSettings item={item} />
      {item.notes ? (
        <>
          <SectionHeader title={t('forms.notes')} />
          <Card>
            <Text selectable>{item.notes}</Text>
          </Card>
        </>
      ) : null}
      <ItemHistory item={item} />
      <DeleteButton label={t('checklist.detail.delete')} onPress={handleDelete} />
    </PageLayout>
  );
}

export function ChecklistItemScreen({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation();
  const item = useQuery(getChecklistItem, itemId);
  return item ? <ItemPage item={item} /> : <MissingRecordPage title={t('checklist.title')} />;
}
