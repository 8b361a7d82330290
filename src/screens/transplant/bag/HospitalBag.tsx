import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DeletableRow } from '../../../components/DeletableRow';
import { IconTile } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { useDeleteRecord, useWrite } from '../../../contexts/useWrite';
import type { BagItem } from '../../../domain/transplant/bag';
import { saveRecord } from '../../../services/records.service';
import { addStarterBag, listBagItems } from '../../../services/transplant/bag.service';
import { CheckButton } from '../checklist/CheckButton';

function BagItemRow({ item }: { item: BagItem }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const runWrite = useWrite();
  const deleteWithUndo = useDeleteRecord();
  const { id, title, isPacked } = item;

  function togglePacked(): void {
    runWrite({ write: (runtime) => saveRecord(runtime, 'bagItem', { ...item, isPacked: !isPacked }) });
  }

  return (
    <DeletableRow
      title={title}
      leading={
        <CheckButton
          label={t('checklist.bag.packed', { title })}
          isChecked={isPacked}
          onPress={togglePacked}
        />
      }
      requiresWrite
      onPress={() => navigator.open('BagItem', { itemId: id })}
      onDelete={() => deleteWithUndo('bagItem', id, t('checklist.deleted', { title }))}
    />
  );
}

function EmptyBagCard({ addButton }: { addButton: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const runWrite = useWrite();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={Luggage} tone="success" />
        <Text variant="label" className="flex-1">
          {t('checklist.bag.emptyTitle')}
        </Text>
      </View>
      <Text tone="muted">{t('checklist.bag.emptyMessage')}</Text>
      <Button
        variant="tinted"
        requiresWrite
        label={t('checklist.bag.useStarter')}
        onPress={() => runWrite({ write: addStarterBag })}
      />
      {addButton}
    </Card>
  );
}

/** The packing list of "When the call comes", with its section header. */
export function HospitalBag(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const items = useQuery(listBagItems);
  const counts = { itemCount: items.length, packedCount: items.filter(({ isPacked }) => isPacked).length };
  const isEmpty = items.length === 0;

  const addButton = (
    <Button
      variant="plain"
      size={isEmpty ? 'medium' : 'large'}
      icon={Plus}
      requiresWrite
      label={t('checklist.bag.add')}
      onPress={() => navigator.open('BagItem')}
    />
  );

  return (
    <View className="gap-3">
      <SectionHeader
        title={t('checklist.bag.title')}
        aside={isEmpty ? undefined : t('checklist.bag.packedCount', counts)}
      />
      {isEmpty ? (
        <EmptyBagCard addButton={addButton} />
      ) : (
        <RowGroup>
          {items.map((item) => (
            <BagItemRow key={item.id} item={item} />
          ))}
          {addButton}
        </RowGroup>
      )}
    </View>
  );
}
