import { STARTER_BAG_ITEM_IDS, type BagItem } from '../../domain/transplant/bag';
import { t } from '../../i18n';
import { compareStrings } from '../../lib/collections';
import { saveRecord } from '../records.service';
import type { Runtime } from '../runtime';
import { addDefaultItems, getNextOrder } from './orderedItems';

export function listBagItems(runtime: Runtime): BagItem[] {
  return runtime.records
    .list('bagItem')
    .sort((left, right) => left.order - right.order || compareStrings(left.id, right.id));
}

export function addBagItem(runtime: Runtime, title: string): BagItem {
  const order = getNextOrder(listBagItems(runtime));
  return saveRecord(runtime, 'bagItem', { title, isPacked: false, order });
}

export function addStarterBag(runtime: Runtime): void {
  const drafts = STARTER_BAG_ITEM_IDS.map((id, order) => ({
    id,
    order,
    title: t(`checklist.bag.starterItems.${id}`),
    isPacked: false,
  }));
  addDefaultItems(runtime, 'bagItem', drafts);
}
