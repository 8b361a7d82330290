import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Quantity } from '../../../components/Quantity';
import { Text } from '../../../components/Text';
import { useIsStacked, type IconComponent, type Tone } from '../../../components/theme';
import { useToday } from '../../../contexts/useQuery';
import type { TrendFigures } from '../../../domain/vitals/trends';
import { formatDayAndTime } from '../../../i18n/format';

const FIGURE_NAMES = ['average', 'lowest', 'highest'] as const;

interface TrendCardProps<Value> {
  title: string;
  icon: IconComponent;
  tone: Tone;
  /** `undefined` when the range has no values, which leaves out the chart. */
  figures: TrendFigures<Value> | undefined;
  valueCount: number;
  /** Formats a stored value with no unit. */
  formatFigure(value: Value): string;
  unit?: string;
  /** Replaces the time of the latest value. */
  caption?: string;
  /** The chart. */
  children: ReactNode;
  footer?: ReactNode;
}

/** One measure: its latest value, its chart, and its average, lowest and highest values. */
export function TrendCard<Value>({
  title,
  icon,
  tone,
  figures,
  valueCount,
  formatFigure,
  unit,
  caption,
  children,
  footer,
}: TrendCardProps<Value>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isStacked = useIsStacked();
  return (
    <Card>
      <View accessible className={isStacked ? 'gap-1' : 'flex-row items-center gap-3'}>
        {!isStacked && <IconTile icon={icon} tone={tone} />}
        <View className={cn(!isStacked && 'flex-1')}>
          <Text variant="label" role="heading">
            {title}
          </Text>
          <Text variant="secondary">
            {caption ?? (figures ? formatDayAndTime(figures.latestAt, today) : t('vitals.trend.noValues'))}
          </Text>
        </View>
        {figures && <Quantity variant="stat" value={formatFigure(figures.latest)} unit={unit} />}
      </View>
      {figures && children}
      {figures && valueCount > 1 && (
        <View className={cn('gap-2 rounded-2xl bg-inset px-3 py-2.5', !isStacked && 'flex-row')}>
          {FIGURE_NAMES.map((name) => (
            <View key={name} accessible className={cn(!isStacked && 'flex-1 items-center')}>
              <Text variant="secondary">{t(`vitals.trend.${name}`)}</Text>
              <Quantity value={formatFigure(figures[name])} />
            </View>
          ))}
        </View>
      )}
      {footer}
    </Card>
  );
}
