import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Card } from '../../../components/Card';
import { LISTING_STATUS_STYLES } from '../../../components/ListingStatusPill';
import { useColor } from '../../../components/theme';
import type { ListingStatus } from '../../../domain/transplant/listing';

/** A card with a gradient in the color of `status`. A higher opacity would take the pill's contrast below 4.5. */
export function StatusCard({
  status,
  children,
}: {
  status: ListingStatus;
  children: ReactNode;
}): ReactElement {
  const color = useColor(LISTING_STATUS_STYLES[status].tone);
  const gradientId = useId();
  return (
    <Card>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.12} />
              <Stop offset="1" stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}
