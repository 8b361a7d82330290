import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { STARTER_BAG_ITEM_IDS } from '../../domain/transplant/bag';
import { saveRecord } from '../records.service';
import { addBagItem, addStarterBag, listBagItems } from './bag.service';

describe('hospital bag', () => {
  it('lists an added item after the starter items', () => {
    const runtime = createTestRuntime();
    addStarterBag(runtime);
    const { id } = addBagItem(runtime, 'Pillow');
    expect(listBagItems(runtime).map((item) => item.id)).toEqual([...STARTER_BAG_ITEM_IDS, id]);
  });

  it('keeps the index of an item that is packed later', () => {
    const runtime = createTestRuntime();
    const pillow = addBagItem(runtime, 'Pillow');
    addBagItem(runtime, 'Book');
    saveRecord(runtime, 'bagItem', { ...pillow, isPacked: true });
    expect(listBagItems(runtime)).toMatchObject([{ title: 'Pillow' }, { title: 'Book' }]);
  });
});
