import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Toggle } from '../../../components/Toggle';
import { useNavigator } from '../../../contexts/navigator';
import type { ChecklistItem } from '../../../domain/transplant/checklist';
import { findStandardItem } from '../../../domain/transplant/standardChecklist';
import { formatDate } from '../../../lib/formatDates';
import { useChecklistActions } from './useChecklistActions';

export function ItemSettings({ item }: { item: ChecklistItem }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { updateItem } = useChecklistActions();
  const { id: itemId, done, bookedOn, validityMonths, isNotNeeded } = item;
  const hasStandardValidity =
    validityMonths !== undefined && validityMonths === findStandardItem(itemId)?.validityMonths;

  return (
    <RowGroup>
      {done && !isNotNeeded && (
        <Toggle
          label={t('checklist.detail.centerHasResult')}
          description={t('checklist.detail.centerHasResultHint')}
          isOn={item.centerHasResult}
          requiresWrite
          onChange={(centerHasResult) => updateItem(item, { ...item, centerHasResult })}
        />
      )}
      {!isNotNeeded && (
        <Row
          title={t(done ? 'checklist.detail.renewalBooking' : 'checklist.detail.booking')}
          value={bookedOn ? formatDate(bookedOn) : t('checklist.detail.noBooking')}
          requiresWrite
          onPress={() => navigator.open('ChecklistBooking', { itemId })}
        />
      )}
      {!isNotNeeded && (
        <Row
          title={t('checklist.detail.validity')}
          subtitle={hasStandardValidity ? t('checklist.detail.startingPoint') : undefined}
          value={
            validityMonths === undefined
              ? t('checklist.detail.noExpiry')
              : t('checklist.detail.months', { count: validityMonths })
          }
          requiresWrite
          onPress={() => navigator.open('ChecklistItemForm', { itemId })}
        />
      )}
      <Toggle
        label={t('checklist.status.notNeeded')}
        description={t('checklist.detail.notNeededHint')}
        isOn={isNotNeeded}
        requiresWrite
        onChange={(isOn) => updateItem(item, { ...item, isNotNeeded: isOn })}
      />
    </RowGroup>
  );
}
