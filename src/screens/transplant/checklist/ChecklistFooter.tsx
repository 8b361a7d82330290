import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { countMissingStandardItems } from '../../../services/transplant/checklist.service';
import { useChecklistActions } from './useChecklistActions';

export function ChecklistFooter({ itemCount }: { itemCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { addStandardItems } = useChecklistActions();
  const missingCount = useQuery(countMissingStandardItems);
  return (
    <>
      <RowGroup>
        {itemCount > 1 && (
          <Row
            icon={ArrowUpDown}
            title={t('checklist.order.title')}
            requiresWrite
            onPress={() => navigator.open('ChecklistOrder')}
          />
        )}
        {missingCount > 0 && (
          <Row
            icon={ListPlus}
            title={t('checklist.standard.addMissing')}
            subtitle={t('checklist.standard.missingCount', { count: missingCount })}
            hasChevron={false}
            requiresWrite
            onPress={addStandardItems}
          />
        )}
      </RowGroup>
      <Text variant="secondary" className="px-1.5">
        {t('checklist.footnote')}
      </Text>
    </>
  );
}
