import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import type { ListingStatus } from '../domain/transplant/listing';
import { formatListingStatus } from '../i18n/formatTransplant';
import { StatusPill } from './StatusPill';
import type { IconComponent, Tone } from './theme';

export const LISTING_STATUS_STYLES: Record<ListingStatus, { icon: IconComponent; tone: Tone }> = {
  notStarted: { icon: CircleDashed, tone: 'muted' },
  evaluating: { icon: ClipboardList, tone: 'accent' },
  active: { icon: CircleCheck, tone: 'success' },
  onHold: { icon: CirclePause, tone: 'warning' },
  transplanted: { icon: HeartHandshake, tone: 'success' },
  removed: { icon: CircleMinus, tone: 'muted' },
};

export function ListingStatusPill({ status }: { status: ListingStatus }): ReactElement {
  return <StatusPill label={formatListingStatus(status)} {...LISTING_STATUS_STYLES[status]} />;
}
