import { cn } from 'heroui-native/utils';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TINT_CLASSES, useIsStacked } from '../../../components/theme';
import { useNavigator } from '../../../contexts/navigator';
import type { DialysisSchedule } from '../../../domain/reminders/dialysisSchedule';
import { formatWeekdays } from '../../../i18n/format';
import { formatClockTime } from '../../../lib/formatDates';
import { REMINDER_APPEARANCE } from '../reminderAppearance';

export function ScheduleCard({ schedule }: { schedule: DialysisSchedule }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const isStacked = useIsStacked();
  const { weekdays, times, isEnabled } = schedule;
  const tone = isEnabled ? 'dialysis' : 'muted';

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isStacked && <IconTile icon={REMINDER_APPEARANCE.dialysis.icon} tone={tone} />}
        <View accessible className="flex-1">
          <Text variant="heading">{formatWeekdays(weekdays)}</Text>
          <Text variant="secondary">
            {isEnabled
              ? t('reminders.dialysis.dailyCount', { count: times.length })
              : t('reminders.dialysis.off')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {times.map((time) => (
          <View
            key={time}
            className={cn(
              'grow rounded-2xl px-1 py-3',
              isStacked ? 'basis-full' : 'basis-[45%]',
              TINT_CLASSES[tone],
            )}
          >
            <Text variant="stat" tone={tone} className="text-center">
              {formatClockTime(time)}
            </Text>
          </View>
        ))}
      </View>
      <Button
        variant="neutral"
        icon={Pencil}
        requiresWrite
        label={t('reminders.dialysis.edit')}
        onPress={() => navigator.open('DialysisSchedule')}
      />
    </Card>
  );
}
