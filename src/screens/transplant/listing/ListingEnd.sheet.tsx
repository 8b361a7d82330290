import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { hasListingEnded } from '../../../domain/transplant/listing';
import { formatListingStatus } from '../../../i18n/formatTransplant';
import { SheetLayout } from '../../../layouts/Sheet.layout';
import { getListingStatus } from '../../../services/transplant/listing.service';
import { StopRemindersToggle } from './StopRemindersToggle';
import { TransplantReviewRows } from './TransplantReviewRows';

/** Opens after a change to Transplanted or Removed. The overview keeps the same controls. */
export function ListingEndSheet(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const status = useQuery(getListingStatus);
  const isTransplanted = status === 'transplanted';
  return (
    <SheetLayout
      title={isTransplanted ? t('transplant.listingEnd.reviewTitle') : formatListingStatus(status)}
      subtitle={t(isTransplanted ? 'transplant.listingEnd.reviewHint' : 'transplant.listingEnd.recordsKept')}
      footer={<Button size="large" label={t('common.done')} onPress={navigator.goBack} />}
    >
      {isTransplanted && <TransplantReviewRows className="-mx-4" />}
      {hasListingEnded(status) && <StopRemindersToggle className="px-0" />}
    </SheetLayout>
  );
}
