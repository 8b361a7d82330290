import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DeletableRow } from '../../../components/DeletableRow';
import { LISTING_STATUS_STYLES } from '../../../components/ListingStatusPill';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import { useQuery } from '../../../contexts/useQuery';
import { useDeleteRecord } from '../../../contexts/useWrite';
import { formatListingStatus } from '../../../i18n/formatTransplant';
import { formatDate } from '../../../lib/formatDates';
import { listListingChanges } from '../../../services/transplant/listing.service';
import { TimelineMarker } from './TimelineMarker';

export function ListingTimeline(): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const deleteWithUndo = useDeleteRecord();
  const isStacked = useIsStacked();
  const changes = useQuery(listListingChanges);

  if (changes.length === 0) {
    return (
      <RowGroup>
        <Row
          icon={History}
          tone="muted"
          title={t('transplant.listing.emptyTimelineTitle')}
          subtitle={t('transplant.listing.emptyTimeline')}
        />
      </RowGroup>
    );
  }

  return (
    <Card className="gap-0 px-0 py-1">
      {changes.map(({ id, status, statusChangedAt, hold, note }, index) => (
        <DeletableRow
          key={id}
          leading={
            !isStacked && (
              <TimelineMarker
                {...LISTING_STATUS_STYLES[status]}
                isFirst={index === 0}
                isLast={index === changes.length - 1}
              />
            )
          }
          title={formatListingStatus(status)}
          subtitle={[formatDate(statusChangedAt), hold?.reason, note].filter(Boolean).join('\n')}
          requiresWrite
          onPress={() => navigator.open('ListingChangeForm', { changeId: id })}
          onDelete={() => deleteWithUndo('listingChange', id, t('transplant.listing.deleted'))}
        />
      ))}
    </Card>
  );
}
